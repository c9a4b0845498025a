import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

/** An archived patient. */
export const LUC_VASSEUR: DemoPatient = {
  details: {
    firstName: "Luc",
    lastName: "Vasseur",
    birthDate: "1963-07-05",
    sex: "M",
    occupation: "Coach driver",
    phone: "+39 055 555 0198",
    notes: "Moved back to Lyon.",
    archived: true,
  },
  history: {
    pathologies: "Recurrent low back pain; type 2 diabetes",
    surgery: "L4–L5 microdiscectomy, 2012",
    medication: "Metformin",
    lifestyle: "Drives 8 h a day",
  },
  consent: "all",
  cycles: [
    {
      status: "closed",
      bodyAreas: ["Lumbar"],
      historyText: "Stiff and sore when he gets out of the cab",
      angleJoint: "Trunk flexion",
      incorrectPostures: [
        ["Seated, arms closed", "Tilted pelvis"],
        ["Seated, arms closed", "Rounded upper back"],
        ["Standing, arms closed", "Locked knees"],
        ["Seated, arms open", "Forward head"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-thoracolumbar-hyperlordosis",
          "six-areas-pelvis-retroversion",
        ],
        interviewFamilyIds: ["closed-hip-arms-adducted"],
        treatmentPostureIds: ["supine-closed-hip-arms-adducted", "seated"],
      },
      sessions: generateSessions({
        sessionCount: 6,
        intervalDays: 14,
        lastDaysAgo: 420,
        pain: [6, 2],
        angleDeg: [45, 70],
        postureCount: [4, 2],
        notes: [
          "Sits on the sacrum; hamstrings are short on both sides.",
          "Walks for five minutes at each stop.",
          "Last session before his move. Report handed over for his next therapist.",
        ],
      }),
    },
  ],
};
