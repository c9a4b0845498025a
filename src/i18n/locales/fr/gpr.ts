export const gpr = {
  title: "Évaluation RPG",
  emptySummary: "Familles de postures et traitement",
  families: {
    title: "Familles de postures",
    description:
      "Cochez les deux premières colonnes. Les autres comptent vos observations.",
    stackedDescription:
      "Cochez la photo et l’interrogatoire. Les autres étapes comptent vos observations.",
    column: "Famille",
    fullName: "{{hip}}, {{arms}}",
    markLabel: "{{step}}\u00a0: {{family}}",
    countLabel: "{{step}}\u00a0: {{family}}\u00a0: {{value}}",
    notRecorded: "non renseigné",
    names: {
      "open-hip-arms-adducted": {
        hip: "Ouverture d’angle",
        arms: "bras fermés",
      },
      "open-hip-arms-abducted": {
        hip: "Ouverture d’angle",
        arms: "bras ouverts",
      },
      "closed-hip-arms-adducted": {
        hip: "Fermeture d’angle",
        arms: "bras fermés",
      },
      "closed-hip-arms-abducted": {
        hip: "Fermeture d’angle",
        arms: "bras ouverts",
      },
    },
  },
  steps: {
    photo: "Photo",
    interview: "Interrogatoire",
    exam: "Examen",
    rebalancing: "Rééquilibration",
  },
  shortSteps: {
    photo: "Photo",
    interview: "Interrog.",
    exam: "Examen",
    rebalancing: "Rééq.",
  },
  treatmentPostures: {
    title: "Postures de traitement utilisées",
    names: {
      "supine-open-hip-arms-adducted": "Grenouille au sol, bras fermés",
      "standing-wall-supported": "Debout contre le mur",
      "standing-unsupported": "Debout au milieu",
      "supine-open-hip-arms-abducted": "Grenouille au sol, bras ouverts",
      "supine-closed-hip-arms-adducted": "Grenouille en l’air, bras fermés",
      seated: "Posture assise",
      "standing-trunk-flexed": "Debout, buste penché en avant",
      "supine-closed-hip-arms-abducted": "Grenouille en l’air, bras ouverts",
    },
  },
  homeExercises: {
    label: "Exercices à domicile",
    placeholder: "Quoi pratiquer, combien de temps et à quel rythme",
    summary: "À domicile\u00a0: {{exercises}}",
  },
  overview: {
    label: "Synthèse de l’évaluation",
    placeholder: "Votre lecture de l’évaluation",
  },
} as const;
