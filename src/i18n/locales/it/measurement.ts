export const measurement = {
  title: "Misura",
  grid: "Griglia",
  loupe: "Ingrandimento del punto selezionato",
  reading: "Angolo: {{angle}}",
  tools: {
    angle: {
      name: "Angolo",
      hint: "Trascina A, B e C. L’angolo si misura in B.",
      remove: "Rimuovi angolo",
      removed: "Angolo rimosso dall’immagine.",
    },
    plumbLine: {
      name: "Filo a piombo",
      hint: "Porta l’anello sul punto di repere.",
      remove: "Rimuovi filo a piombo",
      removed: "Filo a piombo rimosso dall’immagine.",
    },
  },
  selectedMarker: "Punto da spostare",
  markerPosition: "{{marker}}, {{x}} da sinistra, {{y}} dall’alto",
  markers: {
    start: "Punto A",
    vertex: "Punto B",
    end: "Punto C",
    plumbLine: "Filo a piombo",
  },
  markerLetters: { start: "A", vertex: "B", end: "C" },
  nudge: {
    left: "Sposta a sinistra",
    up: "Sposta in alto",
    down: "Sposta in basso",
    right: "Sposta a destra",
    step: "{{step, number}} px",
    stepLabel: "Passo: {{step, number}} px",
  },
  phases: {
    pre: {
      use: "Usa come Pre",
      used: "Angolo Pre",
      saved: "Angolo di compenso Pre impostato a {{angle}}.",
      replaced:
        "Angolo di compenso Pre modificato da {{previousAngle}} a {{angle}}.",
    },
    post: {
      use: "Usa come Post",
      used: "Angolo Post",
      saved: "Angolo di compenso Post impostato a {{angle}}.",
      replaced:
        "Angolo di compenso Post modificato da {{previousAngle}} a {{angle}}.",
    },
  },
  comparison: {
    title: "Prima e dopo",
    hint: "Tocca una foto per spostarne il filo a piombo.",
    before: { title: "Prima", choice: "Foto del prima" },
    after: { title: "Dopo", choice: "Foto del dopo" },
    options: {
      label: "Visualizzazione",
      hasLines: "Linee",
      hasGrid: "Griglia",
      isCropped: "Zoom",
    },
    empty: {
      title: "Servono due immagini",
      message:
        "Aggiungi un’altra immagine a questa cartella per vederle affiancate.",
      action: "Indietro",
    },
  },
} as const;
