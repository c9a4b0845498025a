import type { Scoliosis } from "../../../src/core/api/generated/types.gen";
import { buildScoliosis } from "../../fakes/row-factories";
import type { DemoPatient } from "../demo-patient";
import { generateSessions } from "../generate-sessions";

function buildDoubleCurve(measurements: Partial<Scoliosis>): Scoliosis {
  return buildScoliosis({
    curveType: "double",
    side: "right",
    ...measurements,
  });
}

/** An adolescent with a double curve. Cobb angles exist only where an X-ray does. */
export const PAULA_FERRER: DemoPatient = {
  details: {
    firstName: "Paula",
    lastName: "Ferrer",
    birthDate: "2013-05-14",
    sex: "F",
    occupation: "Student",
    phone: "+39 055 555 0128",
    email: "ferrer.family@example.com",
    notes:
      "Comes with her mother, Núria, who signed the consents. Send reports to the orthopaedist too.",
  },
  history: {
    pathologies:
      "Adolescent idiopathic scoliosis, right thoracic and left lumbar",
    lifestyle: "Volleyball twice a week; wears a brace at night",
  },
  consent: "all",
  appearance: {
    skinColor: "#F0C8A8",
    hairColor: "#8A5630",
    hairStyle: "bun",
    topColor: "#8570B8",
  },
  hasPortrait: true,
  xRays: [
    { daysAgo: 366, cobbDeg: 26 },
    { daysAgo: 6, cobbDeg: 21 },
  ],
  cycles: [
    {
      status: "open",
      bodyAreas: ["Whole spine", "Chest and breathing"],
      historyText: "Referred by her orthopaedist, alongside bracing",
      angleJoint: "Trunk flexion",
      incorrectPostures: [
        ["Standing, arms closed", "Raised shoulders"],
        ["Standing, arms closed", "Tilted pelvis"],
        ["Seated, arms closed", "Head tilted or turned"],
        ["Seated, arms open", "Tilted pelvis"],
        ["Standing, arms closed", "Feet rolled in or out"],
        ["Standing, arms open", "Locked knees"],
      ],
      sessionDefaults: {
        scoliosisEnabled: true,
        scoliosis: buildDoubleCurve({}),
        retractionCells: [
          "six-areas-thoracic-hypokyphosis",
          "six-areas-foot-planus",
          "shoulder-elevation-right",
          "shoulder-scapular-winging-right",
        ],
        photoFamilyIds: ["closed-hip-arms-adducted"],
        interviewFamilyIds: ["closed-hip-arms-adducted"],
        treatmentPostureIds: ["supine-closed-hip-arms-adducted", "seated"],
        homeExercises:
          "Self-correction at the mirror for 5 minutes, morning and evening.\nBreathe into the left ribs while seated.",
      },
      sessions: generateSessions({
        sessionCount: 18,
        intervalDays: 21,
        lastDaysAgo: 2,
        pain: [3, 0],
        angleDeg: [62, 88],
        postureCount: [6, 2],
        notes: [
          "Right rib prominence on forward bending. Her back aches after a school day.",
          "Finds the corrected position at the mirror without help.",
          "Has grown 3 cm. The brace was adjusted last week.",
          "Holds the correction through a whole lesson, she says.",
          "No pain. Went through the new X-ray with Paula and her mother.",
        ],
        overrides: {
          1: {
            scoliosis: buildDoubleCurve({
              cobbDeg: 26,
              secondCobbDeg: 21,
              trunkRotationDeg: 10,
              gibbosityMm: 16,
              notes: "T5–T11 and T12–L4. Risser 1.",
            }),
            photos: [
              { view: "front", phase: "pre", deviation: 1 },
              { view: "back", phase: "pre", deviation: 1, isMeasured: true },
            ],
          },
          4: {
            scoliosis: buildDoubleCurve({
              trunkRotationDeg: 10,
              gibbosityMm: 15,
            }),
          },
          7: {
            scoliosis: buildDoubleCurve({
              trunkRotationDeg: 9,
              gibbosityMm: 15,
            }),
          },
          10: {
            scoliosis: buildDoubleCurve({
              cobbDeg: 24,
              secondCobbDeg: 19,
              trunkRotationDeg: 8.5,
              gibbosityMm: 13,
              notes: "Angles from the radiologist’s report. Risser 2.",
            }),
            photos: [{ view: "back", phase: "pre", deviation: 0.75 }],
          },
          14: {
            scoliosis: buildDoubleCurve({
              trunkRotationDeg: 7.5,
              gibbosityMm: 12,
            }),
          },
          18: {
            scoliosis: buildDoubleCurve({
              cobbDeg: 21,
              secondCobbDeg: 17,
              trunkRotationDeg: 7,
              gibbosityMm: 10,
              notes: "X-ray taken out of the brace. Risser 3.",
            }),
            photos: [
              { view: "back", phase: "pre", deviation: 0.6 },
              { view: "back", phase: "post", deviation: 0.3, isMeasured: true },
            ],
          },
        },
      }),
    },
  ],
};
