import type { DemoPatient } from "../demo-patient";

/** Today's session has Pre and no Post yet. */
export const INES_CARVALHO: DemoPatient = {
  details: {
    firstName: "Inês",
    lastName: "Carvalho",
    birthDate: "1984-03-01",
    sex: "F",
    occupation: "Translator",
    phone: "+39 055 555 0117",
    email: "ines@example.com",
    notes: "Prefers morning appointments.",
  },
  history: {
    pathologies: "Tension headaches; clenches her teeth at night",
    trauma: "Rear-end collision with whiplash, 2019",
    medication: "Ibuprofen when needed",
    lifestyle: "Works at a laptop 9 h a day; swims on Sundays",
  },
  consent: "all",
  appearance: {
    skinColor: "#D9A37C",
    hairColor: "#2A2220",
    hairStyle: "bun",
    topColor: "#3E8F7B",
  },
  hasPortrait: true,
  cycles: [
    {
      status: "open",
      bodyAreas: ["Head and jaw", "Cervical"],
      historyText: "Neck and jaw pain that builds through the afternoon",
      angleJoint: "Cervical rotation, right",
      incorrectPostures: [
        ["Seated, arms closed", "Forward head"],
        ["Seated, arms closed", "Raised shoulders"],
        ["Standing, arms closed", "Forward head"],
        ["Standing, arms closed", "Chest held in inspiration"],
        ["Seated, arms open", "Head tilted or turned"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-cervical-hypolordosis",
          "cervical-head-protraction",
          "cervical-inspiratory-block",
          "shoulder-elevation-left",
        ],
        photoFamilyIds: ["open-hip-arms-adducted"],
        interviewFamilyIds: ["closed-hip-arms-adducted"],
        treatmentPostureIds: ["supine-open-hip-arms-adducted", "seated"],
        homeExercises:
          "Five slow out-breaths with the jaw loose, every hour at the desk.",
      },
      sessions: [
        {
          daysAgo: 28,
          pain: [7, 5],
          angleDeg: [50, 58],
          postureCount: [5, 3],
          notes:
            "Masseters and suboccipitals are tender on both sides. The chest lifts as soon as the head is corrected.",
          photos: [
            { view: "right", phase: "pre", deviation: 0.85, isMeasured: true },
          ],
        },
        {
          daysAgo: 21,
          pain: [6, 3],
          angleDeg: [54, 63],
          postureCount: [5, 2],
          notes: "Now works with a separate keyboard and a raised screen.",
        },
        {
          daysAgo: 14,
          pain: [5, 3],
          postureCount: [4, 2],
          notes:
            "Arrived late, so rotation was not measured. Night guard fitted by her dentist.",
        },
        {
          daysAgo: 7,
          pain: [4, 2],
          angleDeg: [62, 70],
          postureCount: [3, 1],
          notes: "First week without a headache.",
          photos: [
            { view: "right", phase: "post", deviation: 0.25, isMeasured: true },
          ],
        },
        {
          daysAgo: 0,
          pain: [4],
          angleDeg: [64],
          postureCount: [3],
          treatmentPostureIds: [],
          notes: "Deadline this week; the jaw is tight again.",
        },
      ],
    },
  ],
};
