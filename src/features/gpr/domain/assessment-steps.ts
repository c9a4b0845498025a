/** The steps that the therapist marks. `field` is a session field, and `rowField` one of `FamilyRow`. */
export const MARK_STEPS = [
  { step: "photo", field: "photoFamilyIds", rowField: "isMarkedInPhoto" },
  {
    step: "interview",
    field: "interviewFamilyIds",
    rowField: "isMarkedInInterview",
  },
] as const;

/** The steps that the app counts. */
export const COUNT_STEPS = [
  { step: "exam", rowField: "examCount" },
  { step: "rebalancing", rowField: "rebalancingCount" },
] as const;
