import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

/** A complete record, with a finished session today. */
export const GIULIA_MARCHETTI: DemoPatient = {
  details: {
    firstName: "Giulia",
    lastName: "Marchetti",
    birthDate: "1982-06-12",
    sex: "F",
    occupation: "Dentist",
    phone: "+39 055 555 0142",
    email: "giulia@example.com",
    precautions: "L5–S1 disc herniation",
  },
  history: {
    pathologies: "Low back pain since 2021",
    surgery: "Caesarean section, 2015",
    lifestyle: "Bent over the chair 7 h a day",
  },
  consent: "all",
  appearance: {
    skinColor: "#EBBF9F",
    hairColor: "#4A2F25",
    hairStyle: "bun",
    topColor: "#C8604F",
  },
  cycles: [
    {
      status: "closed",
      bodyAreas: ["Cervical"],
      historyText: "Neck stiffness and headaches at the end of clinic days",
      angleJoint: "Cervical rotation, left",
      incorrectPostures: [
        ["Seated, arms closed", "Forward head"],
        ["Seated, arms closed", "Raised shoulders"],
        ["Standing, arms closed", "Head tilted or turned"],
        ["Standing, arms closed", "Locked knees"],
      ],
      sessionDefaults: {
        retractionCells: [
          "cervical-head-protraction",
          "cervical-lateral-flexion-right",
          "shoulder-elevation-right",
        ],
        photoFamilyIds: ["open-hip-arms-adducted"],
        interviewFamilyIds: ["closed-hip-arms-adducted"],
        treatmentPostureIds: ["supine-open-hip-arms-adducted", "seated"],
      },
      sessions: generateSessions({
        sessionCount: 10,
        intervalDays: 7,
        lastDaysAgo: 614,
        pain: [7, 1],
        angleDeg: [48, 72],
        postureCount: [4, 1],
        notes: [
          "Headache three evenings a week. Right upper trapezius and scalenes are short.",
          "One headache this week. Has raised the patient chair and started using loupes.",
          "Turns her head freely when reversing the car.",
          "No headache for a month. Cycle closed; she keeps the seated posture twice a week.",
        ],
        overrides: {
          1: {
            photos: [
              { view: "right", phase: "pre", deviation: 0.9 },
              { view: "left", phase: "pre", deviation: 0.9 },
            ],
          },
          10: {
            photos: [
              { view: "right", phase: "post", deviation: 0.3 },
              { view: "left", phase: "post", deviation: 0.3 },
            ],
          },
        },
      }),
    },
    {
      status: "open",
      bodyAreas: ["Lumbar", "Pelvis"],
      historyText: "Pain on bending, worse after work",
      angleJoint: "Hip flexion, right",
      incorrectPostures: [
        ["Standing, arms closed", "Forward head"],
        ["Standing, arms closed", "Rounded shoulders"],
        ["Standing, arms closed", "Arched lower back"],
        ["Standing, arms open", "Tilted pelvis"],
        ["Standing, arms open", "Chest held in inspiration"],
        ["Seated, arms closed", "Rounded upper back"],
        ["Seated, arms open", "Raised shoulders"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-lumbosacral-hyperlordosis",
          "six-areas-pelvis-anteversion",
          "cervical-head-protraction",
        ],
        photoFamilyIds: ["open-hip-arms-adducted", "open-hip-arms-abducted"],
        interviewFamilyIds: [
          "open-hip-arms-adducted",
          "closed-hip-arms-adducted",
        ],
        treatmentPostureIds: [
          "supine-open-hip-arms-adducted",
          "standing-wall-supported",
        ],
        homeExercises:
          "Frog on the floor for 10 minutes each evening, with long, relaxed out-breaths.\nStand against the wall for 2 minutes between patients.",
      },
      sessions: [
        {
          daysAgo: 49,
          pain: [9, 7],
          angleDeg: [42, 50],
          postureCount: [7, 5],
          gprOverview:
            "Anterior chain dominant. Pain builds in standing and eases lying with the knees bent.",
          treatmentPostureIds: ["supine-open-hip-arms-adducted"],
          notes:
            "Pain across the low back and into the right buttock, none below the knee. Strength and reflexes normal. Wakes two or three times a night.",
          photos: [
            { view: "front", phase: "pre", deviation: 0.45 },
            { view: "back", phase: "pre", deviation: 0.45 },
            { view: "left", phase: "pre", deviation: 1, isMeasured: true },
            { view: "left", phase: "post", deviation: 0.65 },
          ],
        },
        {
          daysAgo: 42,
          pain: [8, 6],
          angleDeg: [45, 55],
          postureCount: [7, 4],
          notes:
            "Relief lasted two days. Iliopsoas is shorter on the right; slow progression of hip extension.",
        },
        {
          daysAgo: 35,
          pain: [8, 4],
          angleDeg: [48, 60],
          postureCount: [6, 3],
          notes:
            "Heavy week at work. The lower ribs dropped on the out-breath for the first time.",
          photos: [{ view: "left", phase: "post", deviation: 0.5 }],
        },
        {
          daysAgo: 28,
          pain: [7, 4],
          angleDeg: [52, 62.5],
          postureCount: [6, 3],
          notes:
            "Buttock pain has gone. Puts on her shoes without sitting down.",
        },
        {
          daysAgo: 21,
          pain: [6, 3],
          angleDeg: [55, 68],
          postureCount: [5, 2],
          notes:
            "Held the wall posture for 12 minutes with the low back in contact.",
          photos: [
            { view: "left", phase: "pre", deviation: 0.7 },
            { view: "left", phase: "post", deviation: 0.3 },
          ],
        },
        {
          daysAgo: 7,
          pain: [5, 3],
          angleDeg: [58, 70],
          postureCount: [4, 2],
          notes:
            "Kept up the home exercises during the two-week break. Stiff after a long drive.",
        },
        {
          daysAgo: 0,
          pain: [5, 2],
          angleDeg: [60, 75],
          postureCount: [4, 1],
          notes: "Slept through the night twice this week.",
          photos: [
            { view: "front", phase: "pre", deviation: 0.15 },
            { view: "left", phase: "pre", deviation: 0.55, isMeasured: true },
            { view: "left", phase: "post", deviation: 0.08, isMeasured: true },
          ],
        },
      ],
    },
  ],
};
