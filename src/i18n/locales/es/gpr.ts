export const gpr = {
  title: "Valoración RPG",
  emptySummary: "Familias de posturas y tratamiento",
  families: {
    title: "Familias de posturas",
    description:
      "Marca las dos primeras columnas. Las demás cuentan tus hallazgos.",
    stackedDescription:
      "Marca la foto y el interrogatorio. Los demás pasos cuentan tus hallazgos.",
    column: "Familia",
    fullName: "{{hip}}, {{arms}}",
    markLabel: "{{step}}: {{family}}",
    countLabel: "{{step}}: {{family}}: {{value}}",
    notRecorded: "sin registrar",
    names: {
      "open-hip-arms-adducted": {
        hip: "Apertura de cadera",
        arms: "brazos cerrados",
      },
      "open-hip-arms-abducted": {
        hip: "Apertura de cadera",
        arms: "brazos abiertos",
      },
      "closed-hip-arms-adducted": {
        hip: "Cierre de cadera",
        arms: "brazos cerrados",
      },
      "closed-hip-arms-abducted": {
        hip: "Cierre de cadera",
        arms: "brazos abiertos",
      },
    },
  },
  steps: {
    photo: "Foto",
    interview: "Interrogatorio",
    exam: "Examen",
    rebalancing: "Reequilibración",
  },
  shortSteps: {
    photo: "Foto",
    interview: "Interrog.",
    exam: "Examen",
    rebalancing: "Reeq.",
  },
  treatmentPostures: {
    title: "Posturas de tratamiento utilizadas",
    names: {
      "supine-open-hip-arms-adducted": "Rana en el suelo, brazos cerrados",
      "standing-wall-supported": "De pie contra la pared",
      "standing-unsupported": "De pie en el centro",
      "supine-open-hip-arms-abducted": "Rana en el suelo, brazos abiertos",
      "supine-closed-hip-arms-adducted": "Rana en el aire, brazos cerrados",
      seated: "Postura sentada",
      "standing-trunk-flexed": "De pie con inclinación hacia delante",
      "supine-closed-hip-arms-abducted": "Rana en el aire, brazos abiertos",
    },
  },
  homeExercises: {
    label: "Ejercicios en casa",
    placeholder: "Qué practicar, cuánto tiempo y con qué frecuencia",
    summary: "En casa: {{exercises}}",
  },
  overview: {
    label: "Resumen de la valoración",
    placeholder: "Tu interpretación de la valoración",
  },
} as const;
