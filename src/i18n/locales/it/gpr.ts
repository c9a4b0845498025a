export const gpr = {
  title: "Valutazione RPG",
  emptySummary: "Famiglie di posture e trattamento",
  families: {
    title: "Famiglie di posture",
    description: "Segna le prime due colonne. Le altre contano i tuoi reperti.",
    stackedDescription:
      "Segna la foto e l’interrogatorio. Le altre tappe contano i tuoi reperti.",
    column: "Famiglia",
    fullName: "{{hip}}, {{arms}}",
    markLabel: "{{step}}: {{family}}",
    countLabel: "{{step}}: {{family}}: {{value}}",
    notRecorded: "non registrato",
    names: {
      "open-hip-arms-adducted": {
        hip: "Apertura d’anca",
        arms: "braccia chiuse",
      },
      "open-hip-arms-abducted": {
        hip: "Apertura d’anca",
        arms: "braccia aperte",
      },
      "closed-hip-arms-adducted": {
        hip: "Chiusura d’anca",
        arms: "braccia chiuse",
      },
      "closed-hip-arms-abducted": {
        hip: "Chiusura d’anca",
        arms: "braccia aperte",
      },
    },
  },
  steps: {
    photo: "Foto",
    interview: "Interrogatorio",
    exam: "Esame",
    rebalancing: "Riequilibrazione",
  },
  shortSteps: {
    photo: "Foto",
    interview: "Interrog.",
    exam: "Esame",
    rebalancing: "Rieq.",
  },
  treatmentPostures: {
    title: "Posture di trattamento usate",
    names: {
      "supine-open-hip-arms-adducted": "Rana al suolo, braccia chiuse",
      "standing-wall-supported": "In piedi contro il muro",
      "standing-unsupported": "In piedi al centro",
      "supine-open-hip-arms-abducted": "Rana al suolo, braccia aperte",
      "supine-closed-hip-arms-adducted": "Rana in aria, braccia chiuse",
      seated: "Postura seduta",
      "standing-trunk-flexed": "In piedi con flessione in avanti",
      "supine-closed-hip-arms-abducted": "Rana in aria, braccia aperte",
    },
  },
  homeExercises: {
    label: "Esercizi a casa",
    placeholder: "Cosa fare, per quanto tempo e quante volte",
    summary: "A casa: {{exercises}}",
  },
  overview: {
    label: "Sintesi della valutazione",
    placeholder: "La tua lettura della valutazione",
  },
} as const;
