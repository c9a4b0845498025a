import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

/** Sixty weekly sessions, the latest over three weeks ago. */
export const HELENE_LEFEVRE: DemoPatient = {
  details: {
    firstName: "Hélène",
    lastName: "Lefèvre",
    birthDate: "1957-11-30",
    sex: "F",
    occupation: "Retired librarian",
    phone: "+39 055 555 0185",
    email: "helene@example.com",
    precautions: "Osteoporosis; no loaded trunk flexion",
  },
  history: {
    pathologies: "Osteoporosis; thoracic hyperkyphosis",
    surgery: "Left hip replacement, 2020",
    trauma: "Right wrist fracture, 2018",
    medication: "Alendronate, vitamin D",
    lifestyle: "Walks 40 minutes a day; gardens; sings in a choir",
  },
  consent: "all",
  appearance: {
    skinColor: "#F1CDB5",
    hairColor: "#A9A7A8",
    hairStyle: "bun",
    topColor: "#C9973F",
  },
  hasPortrait: true,
  cycles: [
    {
      status: "open",
      bodyAreas: ["Thoracic", "Chest and breathing"],
      historyText:
        "Aching between the shoulder blades; feels more stooped each year",
      angleJoint: "Shoulder flexion",
      incorrectPostures: [
        ["Standing, arms closed", "Rounded upper back"],
        ["Standing, arms closed", "Forward head"],
        ["Seated, arms closed", "Rounded upper back"],
        ["Standing, arms open", "Rounded shoulders"],
        ["Seated, arms open", "Forward head"],
        ["Standing, arms open", "Chest held in inspiration"],
        ["Standing, arms closed", "Knees bent or misaligned"],
        ["Seated, arms open", "Raised shoulders"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-thoracic-hyperkyphosis",
          "six-areas-pelvis-retroversion",
          "cervical-head-protraction",
          "shoulder-protraction-left",
          "shoulder-protraction-right",
        ],
        photoFamilyIds: ["open-hip-arms-adducted", "open-hip-arms-abducted"],
        interviewFamilyIds: ["open-hip-arms-abducted"],
        treatmentPostureIds: [
          "standing-wall-supported",
          "supine-open-hip-arms-abducted",
        ],
        homeExercises:
          "Lie on the floor with a low pillow and open arms for 10 minutes a day.",
      },
      sessions: generateSessions({
        sessionCount: 60,
        intervalDays: 7,
        lastDaysAgo: 22,
        pain: [8, 2],
        angleDeg: [118, 156],
        postureCount: [8, 2],
        notes: [
          "Occiput 9 cm from the wall. Needs two pillows to lie on her back.",
          "Stands through a whole choir rehearsal.",
          "Down to one pillow on the table.",
          "Sore after a weekend of gardening. Went over kneeling instead of bending.",
          "Occiput 6.5 cm from the wall.",
          "Reaches the top kitchen shelf again.",
          "Bone density scan unchanged since last year.",
          "Walked 8 km with friends, with no back pain the next day.",
          "Occiput 4 cm from the wall. Away at her daughter’s; she will call to book.",
        ],
        overrides: {
          1: {
            photos: [
              { view: "left", phase: "pre", deviation: 1, isMeasured: true },
            ],
          },
          30: { photos: [{ view: "left", phase: "post", deviation: 0.65 }] },
          60: {
            photos: [
              {
                view: "left",
                phase: "post",
                deviation: 0.35,
                isMeasured: true,
              },
            ],
          },
        },
      }),
    },
  ],
};
