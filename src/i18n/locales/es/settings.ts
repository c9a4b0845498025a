export const settings = {
  sections: { device: "Este dispositivo", account: "Cuenta" },
  language: {
    title: "Idioma",
    followDevice: "El del dispositivo",
    hint: "Los informes también usan este idioma. Tus listas y notas se quedan como las escribiste.",
  },
  version: "Aplomb {{version}}",
} as const;
