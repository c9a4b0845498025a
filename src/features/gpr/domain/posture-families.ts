/** Families 1 to 4. Records store these ids, so an id must not change when its label does. */
export const POSTURE_FAMILIES = [
  {
    number: 1,
    id: "open-hip-arms-adducted",
    treatmentPostureIds: [
      "supine-open-hip-arms-adducted",
      "standing-wall-supported",
      "standing-unsupported",
    ],
  },
  {
    number: 2,
    id: "open-hip-arms-abducted",
    treatmentPostureIds: ["supine-open-hip-arms-abducted"],
  },
  {
    number: 3,
    id: "closed-hip-arms-adducted",
    treatmentPostureIds: [
      "supine-closed-hip-arms-adducted",
      "seated",
      "standing-trunk-flexed",
    ],
  },
  {
    number: 4,
    id: "closed-hip-arms-abducted",
    treatmentPostureIds: ["supine-closed-hip-arms-abducted"],
  },
] as const;

type PostureFamily = (typeof POSTURE_FAMILIES)[number];

export type FamilyId = PostureFamily["id"];
export type FamilyNumber = PostureFamily["number"];
