import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

/** Withdrew her photo consent. */
export const ANNA_RINALDI: DemoPatient = {
  details: {
    firstName: "Anna",
    lastName: "Rinaldi",
    birthDate: "1976-09-09",
    sex: "F",
    occupation: "Nurse",
    phone: "+39 055 555 0151",
    email: "anna@example.com",
    notes:
      "Asked for her photos to be deleted. Works shifts, so book week by week.",
  },
  history: {
    pathologies: "Sacroiliac pain since her second pregnancy; hypothyroidism",
    medication: "Levothyroxine",
    lifestyle: "Night shifts; lifts patients daily",
  },
  consent: "photos-withdrawn",
  cycles: [
    {
      status: "open",
      bodyAreas: ["Pelvis", "Hip"],
      historyText: "Left buttock pain on stairs and when turning in bed",
      angleJoint: "Hip flexion, left",
      incorrectPostures: [
        ["Standing, arms closed", "Tilted pelvis"],
        ["Standing, arms closed", "Arched lower back"],
        ["Seated, arms closed", "Tilted pelvis"],
        ["Standing, arms open", "Knees bent or misaligned"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-pelvis-anteversion",
          "six-areas-knee-valgus",
        ],
        interviewFamilyIds: ["open-hip-arms-adducted"],
        treatmentPostureIds: [
          "supine-open-hip-arms-adducted",
          "standing-unsupported",
        ],
      },
      sessions: generateSessions({
        sessionCount: 8,
        intervalDays: 10,
        lastDaysAgo: 19,
        pain: [6, 3],
        angleDeg: [88, 108],
        postureCount: [4, 2],
        notes: [
          "Stands with her weight on the right leg. Left adductors and piriformis are short.",
          "Turns in bed without waking.",
          "Stairs are pain-free, except after a night shift.",
        ],
      }),
    },
  ],
};
