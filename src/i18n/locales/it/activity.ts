export const activity = {
  totals: {
    today_one: "Seduta oggi",
    today_many: "Sedute oggi",
    today_other: "Sedute oggi",
    week_one: "Seduta in 7\u00a0giorni",
    week_many: "Sedute in 7\u00a0giorni",
    week_other: "Sedute in 7\u00a0giorni",
    inTreatment_one: "Paziente in cura",
    inTreatment_many: "Pazienti in cura",
    inTreatment_other: "Pazienti in cura",
  },
  sections: {
    today: {
      title: "Sedute di oggi",
      empty: "Ancora nessuna seduta oggi. Apri una cartella per iniziarne una.",
    },
    missingPost: {
      title: "Pre senza Post",
      detail: "Ultimi 7 giorni",
      empty: "A nessuna seduta recente manca il Post.",
    },
    notSeen: {
      title: "Assenti da oltre 3\u00a0settimane",
      detail: "Cicli aperti",
      empty: "Nessuna persona in cura manca da così tanto.",
    },
  },
  phases: {
    both: "Pre + Post",
    preOnly: "Solo Pre",
    postOnly: "Solo Post",
    none: "Nessun test",
  },
  lastEvent: {
    session: "Ultima seduta: {{date}}",
    cycleStart: "Nessuna seduta dall’inizio del ciclo ({{date}})",
  },
  dayCount_one: "{{count, number}} giorno",
  dayCount_many: "{{count, number}} di giorni",
  dayCount_other: "{{count, number}} giorni",
  emptyTitle: "Ancora nessuna attività",
  emptyMessage:
    "Qui compariranno le sedute di oggi e le persone da ricontattare.",
} as const;
