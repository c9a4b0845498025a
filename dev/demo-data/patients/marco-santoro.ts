import type { DemoPatient } from "../demo-patient";

/** A cycle with a single session. */
export const MARCO_SANTORO: DemoPatient = {
  details: {
    firstName: "Marco",
    lastName: "Santoro",
    birthDate: "1988-10-27",
    sex: "M",
    occupation: "Cellist",
    phone: "+39 055 555 0174",
    email: "marco@example.com",
  },
  history: {
    pathologies: "Right lateral elbow pain, twice in the last three years",
    lifestyle: "Practises 5 h a day; cycles with the cello on his back",
  },
  consent: "all",
  appearance: {
    skinColor: "#E2B08C",
    hairColor: "#33261F",
    hairStyle: "short",
    topColor: "#6C8F4E",
  },
  cycles: [
    {
      status: "open",
      bodyAreas: ["Shoulder", "Elbow", "Wrist and hand"],
      historyText: "The bowing arm tires and aches after an hour",
      angleJoint: "Shoulder flexion, right",
      incorrectPostures: [
        ["Seated, arms open", "Raised shoulders"],
        ["Seated, arms closed", "Rounded shoulders"],
        ["Seated, arms closed", "Head tilted or turned"],
      ],
      sessionDefaults: {
        retractionCells: [
          "cervical-rotation-left",
          "shoulder-protraction-right",
          "shoulder-elbow-flexion-right",
        ],
        photoFamilyIds: ["open-hip-arms-adducted"],
        interviewFamilyIds: ["closed-hip-arms-abducted"],
        treatmentPostureIds: ["supine-open-hip-arms-adducted"],
      },
      sessions: [
        {
          daysAgo: 3,
          pain: [6, 3],
          angleDeg: [148, 162],
          postureCount: [3, 1],
          notes:
            "First assessment. No tingling or weakness. He will bring the cello next time.",
          photos: [
            { view: "right", phase: "pre", deviation: 0.75 },
            { view: "right", phase: "post", deviation: 0.3 },
          ],
        },
      ],
    },
  ],
};
