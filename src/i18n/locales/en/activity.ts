export const activity = {
  totals: {
    today_one: "Session today",
    today_other: "Sessions today",
    week_one: "Session in the last 7 days",
    week_other: "Sessions in the last 7 days",
    inTreatment_one: "Patient in treatment",
    inTreatment_other: "Patients in treatment",
  },
  sections: {
    today: {
      title: "Today’s sessions",
      empty: "No sessions yet today. Open a patient to start one.",
    },
    missingPost: {
      title: "Pre without Post",
      detail: "Past week",
      empty: "No recent session is missing its Post.",
    },
    notSeen: {
      title: "Not seen for over 3 weeks",
      detail: "Open cycles",
      empty: "Nobody in treatment has been away that long.",
    },
  },
  phases: {
    both: "Pre + Post",
    preOnly: "Pre only",
    postOnly: "Post only",
    none: "No tests",
  },
  lastEvent: {
    session: "Last seen {{date}}",
    cycleStart: "No session since the cycle began on {{date}}",
  },
  dayCount_one: "{{count, number}} day",
  dayCount_other: "{{count, number}} days",
  emptyTitle: "No activity yet",
  emptyMessage:
    "Today’s sessions and the patients to follow up will appear here.",
} as const;
