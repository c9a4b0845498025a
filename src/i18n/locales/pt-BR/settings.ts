export const settings = {
  sections: { device: "Este dispositivo", account: "Conta" },
  language: {
    title: "Idioma",
    followDevice: "O do dispositivo",
    hint: "Os relatórios também usam este idioma. Suas listas e anotações ficam como você as escreveu.",
  },
  version: "Aplomb {{version}}",
} as const;
