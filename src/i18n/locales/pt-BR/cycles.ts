export const cycles = {
  status: { open: "Aberto", closed: "Encerrado" },
  start: { open: "Desde {{date}}", closed: "Início em {{date}}" },
  sessionCount_one: "{{count, number}}\u00a0sessão",
  sessionCount_many: "{{count, number}}\u00a0de sessões",
  sessionCount_other: "{{count, number}}\u00a0sessões",
  section: {
    title: "Ciclos",
    add: "Ciclo",
    addLabel: "Adicionar ciclo",
    emptyTitle: "Nenhum ciclo ainda",
    emptyMessage: "Um ciclo reúne as sessões de um mesmo tratamento.",
  },
  detail: {
    title: "Ciclo",
    sessions: "Sessões",
    goToImages: "Ir para as imagens",
    addSession: "Sessão",
    addSessionLabel: "Adicionar sessão",
    emptyTitle: "Nenhuma sessão ainda",
    emptyMessage: "Adicione a primeira sessão para iniciar a avaliação.",
  },
  sessionRow: {
    painChange: "Dor de {{pre, number}} para {{post, number}}",
    painPre: "Dor {{value, number}} antes",
    painPost: "Dor {{value, number}} depois",
    noPain: "Dor não registrada",
    imageCount_one: "{{count, number}}\u00a0imagem",
    imageCount_many: "{{count, number}}\u00a0de imagens",
    imageCount_other: "{{count, number}}\u00a0imagens",
  },
  form: {
    createTitle: "Novo ciclo",
    editTitle: "Editar ciclo",
    startsSession:
      "Não há ciclo aberto. Abra um para iniciar a sessão de hoje.",
    saveAndStart: "Salvar e iniciar sessão",
    startDate: "Data de início",
    bodyAreas: "Regiões do corpo",
    history: "Anamnese do ciclo",
    historyPlaceholder: "A queixa, como começou e o que a piora",
    status: "Situação",
  },
  deletion: {
    action: "Excluir ciclo",
    title: "Excluir o ciclo “{{title}}”?",
    emptyMessage: "Ele não tem sessões. Não é possível desfazer.",
    message_one:
      "{{count, number}} sessão e suas imagens também serão excluídas. Não é possível desfazer.",
    message_many:
      "{{count, number}} de sessões e suas imagens também serão excluídas. Não é possível desfazer.",
    message_other:
      "{{count, number}} sessões e suas imagens também serão excluídas. Não é possível desfazer.",
    done: "Ciclo excluído.",
  },
} as const;
