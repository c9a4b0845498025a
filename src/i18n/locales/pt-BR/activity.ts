export const activity = {
  totals: {
    today_one: "Sessão hoje",
    today_many: "Sessões hoje",
    today_other: "Sessões hoje",
    week_one: "Sessão em 7\u00a0dias",
    week_many: "Sessões em 7\u00a0dias",
    week_other: "Sessões em 7\u00a0dias",
    inTreatment_one: "Paciente em terapia",
    inTreatment_many: "Pacientes em terapia",
    inTreatment_other: "Pacientes em terapia",
  },
  sections: {
    today: {
      title: "Sessões de hoje",
      empty: "Nenhuma sessão hoje ainda. Abra um prontuário para iniciar uma.",
    },
    missingPost: {
      title: "Pré sem Pós",
      detail: "Últimos 7 dias",
      empty: "Nenhuma sessão recente está sem o Pós.",
    },
    notSeen: {
      title: "Sem sessão há mais de 3\u00a0semanas",
      detail: "Ciclos abertos",
      empty: "Ninguém em tratamento está ausente há tanto tempo.",
    },
  },
  phases: {
    both: "Pré + Pós",
    preOnly: "Só Pré",
    postOnly: "Só Pós",
    none: "Sem testes",
  },
  lastEvent: {
    session: "Última sessão em {{date}}",
    cycleStart: "Nenhuma sessão desde o início do ciclo, em {{date}}",
  },
  dayCount_one: "{{count, number}} dia",
  dayCount_many: "{{count, number}} de dias",
  dayCount_other: "{{count, number}} dias",
  emptyTitle: "Nenhuma atividade ainda",
  emptyMessage: "As sessões de hoje e as pessoas a acompanhar aparecerão aqui.",
} as const;
