import type { DemoPatient } from "../demo-patient";

/** Very long names and texts, with markup characters, for checking layouts and the report. */
export const MARIA_VASCONCELOS: DemoPatient = {
  details: {
    firstName: "Maria da Conceição Aparecida Guilhermina",
    lastName: "Vasconcelos de Albuquerque e Bragança Montenegro-Figueiredo",
    birthDate: "1949-12-31",
    sex: "F",
    occupation: "Emeritus professor of comparative Romance philology",
    phone: "+39 055 555 0155 (ask for her daughter)",
    email:
      "maria.da.conceicao.vasconcelos.de.albuquerque@philology.university.example.com",
    precautions:
      "Pacemaker on the left side; dizzy when she gets up quickly, so sit her up in stages; no lying flat for more than 15 minutes; allergic to latex and to adhesive tape; walks with a stick outdoors",
    notes:
      "Hears better on the right. Speaks Portuguese and Italian, and likes every exercise written down in large print.\n\nHer daughter drives her on Tuesdays and Thursdays only, and would like a copy of each report for the cardiologist & the family doctor.",
  },
  history: {
    pathologies:
      "Degenerative lumbar scoliosis with canal stenosis at L3–L4 and L4–L5; osteoarthritis of both knees and of the right thumb; sick sinus syndrome; reflux that is worse lying flat; benign positional vertigo, last episode two years ago.",
    surgery:
      "Appendicectomy, 1961\nHysterectomy, 1994\nRight knee replacement, 2016\nPacemaker, 2019\nCataracts in both eyes, 2022",
    trauma:
      "Fell on wet library steps in 2011 and broke the left humerus, which was treated in a sling. Two falls at home last winter, without fracture.",
    medication:
      "Ramipril 5 mg, atorvastatin 20 mg, pantoprazole 20 mg, calcium with vitamin D, and paracetamol up to three times a day.",
    lifestyle:
      "Lives alone on a second floor without a lift. Reads and writes at a desk for five or six hours a day, walks to the market each morning, and goes to a warm-water exercise class when somebody can take her.",
  },
  consent: "all",
  cycles: [
    {
      status: "open",
      bodyAreas: [
        "Cervical",
        "Lumbar",
        "Whole spine",
        "Chest and breathing",
        "Pelvis",
        "Knee",
        "Ankle and foot",
      ],
      historyText:
        "Heaviness in both legs after about 300 metres, which eases when she sits or leans on a shopping trolley. She leans further to the left as the day goes on, and wants to walk to her granddaughter’s graduation without stopping.",
      angleJoint: "Hip extension, left, lying on the side with the knee bent",
      incorrectPostures: [
        ["Standing, arms closed", "Knees bent or misaligned"],
        ["Standing, arms closed", "Tilted pelvis"],
        ["Standing, arms closed", "Forward head"],
        ["Standing, arms open", "Chest held in inspiration"],
        ["Standing, arms open", "Knees bent or misaligned"],
        ["Seated, arms closed", "Head tilted or turned"],
        ["Seated, arms closed", "Rounded upper back"],
        ["Seated, arms open", "Raised shoulders"],
        ["Seated, arms open", "Rounded shoulders"],
      ],
      sessionDefaults: {
        retractionCells: [
          "six-areas-cervical-hyperlordosis",
          "six-areas-thoracic-hyperkyphosis",
          "six-areas-pelvis-retroversion",
          "six-areas-knee-valgus",
          "six-areas-foot-planus",
          "cervical-head-protraction",
          "cervical-flexion-restriction",
          "cervical-lateral-flexion-left",
          "shoulder-elevation-right",
          "shoulder-protraction-left",
          "shoulder-protraction-right",
          "shoulder-abduction-restriction-left",
        ],
        photoFamilyIds: [
          "open-hip-arms-adducted",
          "open-hip-arms-abducted",
          "closed-hip-arms-adducted",
        ],
        interviewFamilyIds: [
          "open-hip-arms-adducted",
          "closed-hip-arms-abducted",
        ],
        treatmentPostureIds: [
          "supine-open-hip-arms-adducted",
          "standing-wall-supported",
          "supine-closed-hip-arms-adducted",
          "seated",
        ],
        gprOverview:
          "Mixed picture. The anterior chain draws the head and shoulders forward, while short hamstrings hold the pelvis back; correcting either one brings out the other, so each correction is held for a few breaths only.",
        homeExercises:
          "1. Sit tall on a firm chair and breathe out slowly ten times, before each meal.\n2. Stand with the back against the kitchen wall, one hand on the counter, for one minute.\n3. Get up from the desk every half hour.",
      },
      sessions: [
        {
          daysAgo: 56,
          pain: [8, 7],
          angleDeg: [4, 6.5],
          postureCount: [9, 8],
          notes:
            "Long first interview, with her daughter present. Treated on a wedge because of the reflux.",
        },
        {
          daysAgo: 47,
          notes:
            "Dizzy on arrival, blood pressure 105/60. No tests or treatment today; her daughter is calling the family doctor.",
        },
        {
          daysAgo: 35,
          pain: [7, 5],
          angleDeg: [5, 9.5],
          postureCount: [9, 5],
          notes:
            "Her doctor has lowered the ramipril and the dizziness has gone. Her diary reads: pain <left side> & hip, “worse after the stairs, better by lunch”.\n\nWalked 420 metres in the corridor before the legs felt heavy. Tolerated two postures of 10 minutes with a rest between them, and stood up in stages without symptoms.\n\nShe is away for some weeks and will book when she is back.",
        },
      ],
    },
  ],
};
