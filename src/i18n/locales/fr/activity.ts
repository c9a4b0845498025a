export const activity = {
  totals: {
    today_one: "Séance du jour",
    today_many: "Séances du jour",
    today_other: "Séances du jour",
    week_one: "Séance en 7\u00a0jours",
    week_many: "Séances en 7\u00a0jours",
    week_other: "Séances en 7\u00a0jours",
    inTreatment_one: "Patient en traitement",
    inTreatment_many: "Patients en traitement",
    inTreatment_other: "Patients en traitement",
  },
  sections: {
    today: {
      title: "Séances du jour",
      empty:
        "Aucune séance aujourd’hui. Ouvrez un dossier pour en commencer une.",
    },
    missingPost: {
      title: "Pré sans Post",
      detail: "7 derniers jours",
      empty: "Le Post ne manque à aucune séance récente.",
    },
    notSeen: {
      title: "Sans séance depuis plus de 3\u00a0semaines",
      detail: "Cycles en cours",
      empty: "Aucune absence aussi longue parmi les traitements en cours.",
    },
  },
  phases: {
    both: "Pré + Post",
    preOnly: "Pré seul",
    postOnly: "Post seul",
    none: "Aucun test",
  },
  lastEvent: {
    session: "Dernière séance le {{date}}",
    cycleStart: "Aucune séance depuis le début du cycle, le {{date}}",
  },
  dayCount_one: "{{count, number}} jour",
  dayCount_many: "{{count, number}} de jours",
  dayCount_other: "{{count, number}} jours",
  emptyTitle: "Pas encore d’activité",
  emptyMessage:
    "Les séances du jour et les personnes à recontacter apparaîtront ici.",
} as const;
