import type { DemoPatient } from "../demo-patient";

/** Two sessions, yesterday's without Post, and no photo consent. */
export const TOMAS_OLIVEIRA: DemoPatient = {
  details: {
    firstName: "Tomás",
    lastName: "Oliveira",
    birthDate: "1995-02-03",
    sex: "M",
    occupation: "Software developer",
    phone: "+39 055 555 0109",
    email: "tomas@example.com",
  },
  history: {
    trauma: "Left hamstring strain, 2024",
    lifestyle: "Runs 50 km a week; training for a marathon",
  },
  consent: "records-only",
  cycles: [
    {
      status: "open",
      bodyAreas: ["Hip", "Knee"],
      historyText: "Pain on the outside of the left knee after 10 km",
      angleJoint: "Straight leg raise, left",
      incorrectPostures: [
        ["Seated, arms closed", "Knees bent or misaligned"],
        ["Seated, arms closed", "Tilted pelvis"],
        ["Standing, arms closed", "Feet rolled in or out"],
        ["Seated, arms open", "Rounded upper back"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-pelvis-retroversion",
          "six-areas-knee-varus",
          "six-areas-foot-cavus",
        ],
        interviewFamilyIds: ["closed-hip-arms-adducted"],
        treatmentPostureIds: [
          "supine-closed-hip-arms-adducted",
          "standing-trunk-flexed",
        ],
        homeExercises: "Legs up the wall for 10 minutes after each run.",
      },
      sessions: [
        {
          daysAgo: 8,
          pain: [5, 3],
          angleDeg: [55, 66],
          postureCount: [4, 2],
          gprOverview:
            "Posterior chain dominant. Fingertips 22 cm from the floor.",
          notes:
            "Cannot sit upright with straight legs. The knee is not swollen.",
        },
        {
          daysAgo: 1,
          pain: [4],
          angleDeg: [60],
          postureCount: [3],
          notes:
            "Ran 12 km before the pain began. Left for a train before the Post tests.",
        },
      ],
    },
  ],
};
