import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

/** Discharged, but not archived. */
export const AMARA_SOW: DemoPatient = {
  details: {
    firstName: "Amara",
    lastName: "Sow",
    birthDate: "1991-04-18",
    sex: "F",
    occupation: "Pastry chef",
    phone: "+39 055 555 0136",
    email: "amara@example.com",
  },
  history: {
    pathologies: "Plantar heel pain in both feet",
    lifestyle: "Stands 10 h a day on a tiled floor",
  },
  consent: "all",
  appearance: {
    skinColor: "#8A5A3E",
    hairColor: "#1E1A19",
    hairStyle: "bun",
    topColor: "#D9824A",
  },
  hasPortrait: true,
  cycles: [
    {
      status: "closed",
      bodyAreas: ["Ankle and foot"],
      historyText: "Heel pain on the first steps of the morning",
      angleJoint: "Ankle dorsiflexion, right",
      incorrectPostures: [
        ["Standing, arms closed", "Feet rolled in or out"],
        ["Standing, arms closed", "Locked knees"],
        ["Standing, arms open", "Arched lower back"],
      ],
      sessionDefaults: {
        retractionCells: ["six-areas-knee-valgus", "six-areas-foot-planus"],
        interviewFamilyIds: ["open-hip-arms-adducted"],
        treatmentPostureIds: [
          "standing-wall-supported",
          "standing-trunk-flexed",
        ],
      },
      sessions: generateSessions({
        sessionCount: 9,
        intervalDays: 7,
        lastDaysAgo: 96,
        pain: [7, 1],
        angleDeg: [6, 14],
        postureCount: [3, 1],
        notes: [
          "Calves are very short; the arches drop when the knees are aligned.",
          "New work shoes and a mat at the bench. Morning pain lasts minutes, not an hour.",
          "A full week at work without pain. Discharged with a home programme.",
        ],
      }),
    },
  ],
};
