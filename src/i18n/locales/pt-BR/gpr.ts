export const gpr = {
  title: "Avaliação de RPG",
  emptySummary: "Famílias de posturas e tratamento",
  families: {
    title: "Famílias de posturas",
    description:
      "Marque as duas primeiras colunas. As outras contam seus achados.",
    stackedDescription:
      "Marque a foto e o interrogatório. As outras etapas contam seus achados.",
    column: "Família",
    fullName: "{{hip}}, {{arms}}",
    markLabel: "{{step}}: {{family}}",
    countLabel: "{{step}}: {{family}}: {{value}}",
    notRecorded: "não registrado",
    names: {
      "open-hip-arms-adducted": {
        hip: "Abertura de quadril",
        arms: "braços fechados",
      },
      "open-hip-arms-abducted": {
        hip: "Abertura de quadril",
        arms: "braços abertos",
      },
      "closed-hip-arms-adducted": {
        hip: "Fechamento de quadril",
        arms: "braços fechados",
      },
      "closed-hip-arms-abducted": {
        hip: "Fechamento de quadril",
        arms: "braços abertos",
      },
    },
  },
  steps: {
    photo: "Foto",
    interview: "Interrogatório",
    exam: "Exame",
    rebalancing: "Reequilibração",
  },
  shortSteps: {
    photo: "Foto",
    interview: "Interrog.",
    exam: "Exame",
    rebalancing: "Reeq.",
  },
  treatmentPostures: {
    title: "Posturas de tratamento usadas",
    names: {
      "supine-open-hip-arms-adducted": "Rã no chão, braços fechados",
      "standing-wall-supported": "Em pé contra a parede",
      "standing-unsupported": "Em pé no centro",
      "supine-open-hip-arms-abducted": "Rã no chão, braços abertos",
      "supine-closed-hip-arms-adducted": "Rã no ar, braços fechados",
      seated: "Postura sentada",
      "standing-trunk-flexed": "Em pé com inclinação à frente",
      "supine-closed-hip-arms-abducted": "Rã no ar, braços abertos",
    },
  },
  homeExercises: {
    label: "Exercícios em casa",
    placeholder: "O que praticar, por quanto tempo e com que frequência",
    summary: "Em casa: {{exercises}}",
  },
  overview: {
    label: "Resumo da avaliação",
    placeholder: "Sua interpretação da avaliação",
  },
} as const;
