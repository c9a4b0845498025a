export const settings = {
  sections: { device: "This device", account: "Account" },
  language: {
    title: "Language",
    followDevice: "Same as device",
    hint: "Reports use this language too. Your lists and notes stay as you wrote them.",
  },
  version: "Aplomb {{version}}",
} as const;
