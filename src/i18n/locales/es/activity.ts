export const activity = {
  totals: {
    today_one: "Sesión hoy",
    today_many: "Sesiones hoy",
    today_other: "Sesiones hoy",
    week_one: "Sesión en 7\u00a0días",
    week_many: "Sesiones en 7\u00a0días",
    week_other: "Sesiones en 7\u00a0días",
    inTreatment_one: "Paciente en terapia",
    inTreatment_many: "Pacientes en terapia",
    inTreatment_other: "Pacientes en terapia",
  },
  sections: {
    today: {
      title: "Sesiones de hoy",
      empty: "Aún no hay sesiones hoy. Abre una ficha para empezar una.",
    },
    missingPost: {
      title: "Pre sin Post",
      detail: "Últimos 7 días",
      empty: "A ninguna sesión reciente le falta el Post.",
    },
    notSeen: {
      title: "Más de 3\u00a0semanas sin venir",
      detail: "Ciclos abiertos",
      empty: "Nadie en tratamiento lleva tanto sin venir.",
    },
  },
  phases: {
    both: "Pre + Post",
    preOnly: "Solo Pre",
    postOnly: "Solo Post",
    none: "Sin pruebas",
  },
  lastEvent: {
    session: "Última sesión: {{date}}",
    cycleStart: "Sin sesiones desde el inicio del ciclo, el {{date}}",
  },
  dayCount_one: "{{count, number}} día",
  dayCount_many: "{{count, number}} de días",
  dayCount_other: "{{count, number}} días",
  emptyTitle: "Aún no hay actividad",
  emptyMessage:
    "Aquí aparecerán las sesiones de hoy y las personas pendientes de seguimiento.",
} as const;
