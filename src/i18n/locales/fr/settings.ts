export const settings = {
  sections: { device: "Cet appareil", account: "Compte" },
  language: {
    title: "Langue",
    followDevice: "Celle de l’appareil",
    hint: "Les bilans utilisent aussi cette langue. Vos listes et vos notes restent telles que vous les avez écrites.",
  },
  version: "Aplomb {{version}}",
} as const;
