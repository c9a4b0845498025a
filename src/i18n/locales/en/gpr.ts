export const gpr = {
  title: "GPR overview",
  emptySummary: "Posture families and treatment",
  families: {
    title: "Posture families",
    description: "Mark the first two columns. The others count your findings.",
    stackedDescription:
      "Mark the photo and the interview. The other steps count your findings.",
    column: "Family",
    fullName: "{{hip}}, {{arms}}",
    markLabel: "{{step}}: {{family}}",
    countLabel: "{{step}}: {{family}}: {{value}}",
    notRecorded: "not recorded",
    names: {
      "open-hip-arms-adducted": { hip: "Open hip angle", arms: "arms closed" },
      "open-hip-arms-abducted": { hip: "Open hip angle", arms: "arms open" },
      "closed-hip-arms-adducted": {
        hip: "Closed hip angle",
        arms: "arms closed",
      },
      "closed-hip-arms-abducted": {
        hip: "Closed hip angle",
        arms: "arms open",
      },
    },
  },
  steps: {
    photo: "Photo",
    interview: "Interview",
    exam: "Exam",
    rebalancing: "Rebalancing",
  },
  // Column headings: at most 6 characters, or 9 for `interview`.
  shortSteps: {
    photo: "Photo",
    interview: "Interview",
    exam: "Exam",
    rebalancing: "Rebal.",
  },
  treatmentPostures: {
    title: "Treatment postures used",
    names: {
      "supine-open-hip-arms-adducted": "Frog on the floor, arms closed",
      "standing-wall-supported": "Standing against the wall",
      "standing-unsupported": "Standing in the centre",
      "supine-open-hip-arms-abducted": "Frog on the floor, arms open",
      "supine-closed-hip-arms-adducted": "Frog in the air, arms closed",
      seated: "Seated",
      "standing-trunk-flexed": "Standing bent forward",
      "supine-closed-hip-arms-abducted": "Frog in the air, arms open",
    },
  },
  homeExercises: {
    label: "Home exercises",
    placeholder: "What to practise, for how long and how often",
    summary: "At home: {{exercises}}",
  },
  overview: {
    label: "Assessment overview",
    placeholder: "Your reading of the assessment",
  },
} as const;
