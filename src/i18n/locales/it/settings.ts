export const settings = {
  sections: { device: "Questo dispositivo", account: "Account" },
  language: {
    title: "Lingua",
    followDevice: "Come il dispositivo",
    hint: "Anche le relazioni usano questa lingua. Elenchi e note restano come li hai scritti.",
  },
  version: "Aplomb {{version}}",
} as const;
