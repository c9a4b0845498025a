import type { DemoPatient } from "../demo-patient";

/** One session left him unchanged, and the latest one worse. */
export const JOAO_DAVILA: DemoPatient = {
  details: {
    firstName: "João",
    lastName: "D’Ávila",
    birthDate: "1969-08-22",
    sex: "M",
    occupation: "House painter",
    phone: "+39 055 555 0163",
    email: "joao@example.com",
    precautions: "Takes an anticoagulant; light manual pressure only",
  },
  history: {
    pathologies: "Atrial fibrillation; high blood pressure",
    surgery: "Right rotator cuff repair, 2022",
    trauma: "Fall from a ladder, 2021",
    medication: "Apixaban, bisoprolol",
    lifestyle: "Overhead work on most days",
  },
  consent: "all",
  appearance: {
    skinColor: "#A9714F",
    hairColor: "#3B3735",
    hairStyle: "short",
    topColor: "#3D7EA6",
  },
  hasPortrait: true,
  cycles: [
    {
      status: "open",
      bodyAreas: ["Thoracic", "Shoulder"],
      historyText: "Right shoulder pain when reaching overhead",
      angleJoint: "Shoulder abduction, right",
      incorrectPostures: [
        ["Standing, arms open", "Rounded shoulders"],
        ["Standing, arms open", "Raised shoulders"],
        ["Seated, arms open", "Rounded upper back"],
        ["Standing, arms open", "Arched lower back"],
        ["Seated, arms open", "Forward head"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-thoracic-hyperkyphosis",
          "shoulder-protraction-right",
          "shoulder-internal-rotation-right",
          "shoulder-abduction-restriction-right",
        ],
        photoFamilyIds: ["open-hip-arms-abducted"],
        interviewFamilyIds: [
          "open-hip-arms-abducted",
          "closed-hip-arms-abducted",
        ],
        treatmentPostureIds: [
          "supine-open-hip-arms-abducted",
          "supine-closed-hip-arms-abducted",
        ],
        homeExercises:
          "Lie with the arms open at 45°, palms up, for 8 minutes a day.",
      },
      sessions: [
        {
          daysAgo: 39,
          pain: [7, 5],
          angleDeg: [95, 108],
          postureCount: [5, 4],
          notes:
            "Shrugs from 70° of abduction. Pectorals are short; the scar moves well.",
          photos: [{ view: "front", phase: "pre", deviation: 0.6 }],
        },
        {
          daysAgo: 32,
          pain: [6, 4],
          angleDeg: [102, 118],
          postureCount: [5, 3],
          notes: "Can lie on the right side for part of the night.",
        },
        {
          daysAgo: 25,
          pain: [5, 5],
          angleDeg: [115, 115],
          postureCount: [4, 4],
          notes: "Heavy cold, could not breathe out fully. Short session.",
        },
        {
          daysAgo: 18,
          pain: [4, 2],
          angleDeg: [120, 136],
          postureCount: [4, 2],
          notes: "Arms opened to 90° on the floor with the ribs down.",
          photos: [{ view: "front", phase: "post", deviation: 0.15 }],
        },
        {
          daysAgo: 11,
          pain: [3, 2],
          angleDeg: [132, 145],
          postureCount: [3, 1],
          notes: "Back to full days at work.",
        },
        {
          daysAgo: 4,
          pain: [3, 4],
          angleDeg: [135, 128],
          postureCount: [2, 3],
          notes:
            "Painted ceilings for three days. The shoulder became irritable in the second posture, so we stopped early. He will call if it has not settled in 48 hours.",
        },
      ],
    },
  ],
};
