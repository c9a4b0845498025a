export const review = {
  title: "Alterações a revisar",
  itemCount_one: "{{count, number}} alteração",
  itemCount_many: "{{count, number}} de alterações",
  itemCount_other: "{{count, number}} alterações",
  emptyTitle: "Nada a revisar",
  emptyMessage:
    "Se uma alteração não puder ser sincronizada ou dois dispositivos divergirem, ela aparece aqui.",
  badge: "A revisar",
  announcement: {
    message_one: "{{count, number}} alteração a revisar",
    message_many: "{{count, number}} de alterações a revisar",
    message_other: "{{count, number}} alterações a revisar",
    action: "Revisar",
  },
  causes: {
    conflict: {
      title: "Duas versões",
      message:
        "Isto foi alterado em dois dispositivos. Escolha qual versão manter.",
    },
    invalid: {
      title: "Não aceita",
      message:
        "O servidor não aceitou a alteração, então ela está só neste dispositivo. Corrija ou envie de novo.",
    },
    outdated: {
      title: "Há uma versão mais recente",
      message:
        "Outro dispositivo salvou este registro depois de você. Envie sua alteração de novo ou descarte-a.",
    },
    deleted: {
      title: "Registro excluído",
      message:
        "Isto pertence a um registro excluído em outro dispositivo, então não foi possível salvar.",
    },
    "invalid-image": {
      title: "Não enviada",
      message:
        "O servidor não aceitou a imagem, então ela está só neste dispositivo.",
    },
    "file-missing": {
      title: "Arquivo ausente",
      message:
        "A imagem não está mais neste dispositivo, então não pode ser enviada.",
    },
    "refused-deletion": {
      title: "Não excluído",
      message:
        "Você excluiu isto, mas nesse meio-tempo o prontuário mudou em outro dispositivo. Confira antes de decidir.",
    },
  },
  records: {
    patient: "Prontuário",
    deletedPatient: "Prontuário excluído",
    cycle: "Ciclo",
    datedCycle: "Ciclo de {{date}}",
    session: "Sessão",
    datedSession: "Sessão de {{date}}",
    rebalancing: { pre: "Reequilibração, Pré", post: "Reequilibração, Pós" },
    image: "Imagem",
    conflict: "Escolha entre duas versões",
  },
  fields: {
    unknown: "Outro dado",
    photo: "Foto",
    sessionDate: "Data",
    photoFamilies: "Famílias de posturas pela foto",
    interviewFamilies: "Famílias de posturas pelo interrogatório",
    scoliosisEnabled: "Avaliação de escoliose ativada",
    measuredAngle: "Ângulo medido",
    plumbLine: "Fio de prumo",
    archivedItem: "Arquivado",
    deletedItem: "Excluído",
  },
  values: {
    empty: "(vazio)",
    yes: "Sim",
    no: "Não",
    pair: "{{label}}: {{value}}",
    pain: "{{nrs, number}} de 10",
    plumbLine: "A {{pixels, number}} px da borda esquerda",
    listRank: "Número {{rank, number}} na lista",
    unknownItem: "Um item ainda não sincronizado",
    imageUnavailable: "Imagem indisponível",
    needsUpdate: "Atualize o Aplomb para ver isto.",
  },
  conflict: {
    currentValue: "Versão atual",
    discardedValue: "Outra versão",
    combinedValue: "As duas versões",
    save_one: "Manter esta versão",
    save_many: "Manter estas versões",
    save_other: "Manter estas versões",
  },
  actions: {
    correct: "Corrigir",
    retry: "Reenviar",
    shareImage: "Salvar ou compartilhar",
    discard: "Descartar",
  },
  discard: {
    "refused-edit": {
      title: "Descartar esta alteração?",
      message:
        "O que você preencheu será perdido. Para guardar algo, antes toque e segure o texto para copiá-lo.",
      confirm: "Descartar alteração",
    },
    "refused-upload": {
      title: "Descartar esta imagem?",
      message: "Ela nunca foi enviada, então não poderá ser recuperada.",
      confirm: "Descartar imagem",
    },
  },
  deletion: {
    keep: "Manter",
    delete: "Excluir mesmo assim",
    title: "Excluir mesmo assim?",
    message:
      "{{patient}} · {{record}}\n\nTodo o conteúdo, inclusive as últimas alterações, será excluído de todos os seus dispositivos. Não é possível desfazer.",
  },
  outcomes: {
    retried: "Na fila para reenvio.",
    discarded: "Alteração descartada.",
    kept: "O registro foi mantido.",
    deleted: "O registro foi excluído.",
    resolved: "Sua escolha foi salva.",
    failed: "Não foi possível salvar neste dispositivo.",
    shareFailed:
      "Não foi possível compartilhar a imagem. Ela continua neste dispositivo.",
  },
  sync: {
    title: "Sincronização",
    syncNow: "Sincronizar agora",
    lastSync: "Última vez",
    never: "Ainda não",
    unsentEdits: "Alterações não enviadas",
    unsentImages: "Imagens não enviadas",
    reviewList: "Alterações a revisar",
    states: {
      synced: {
        title: "Tudo em dia",
        message: "Tudo o que está neste dispositivo também está no servidor.",
      },
      syncing: {
        title: "Sincronizando",
        message: "Enquanto isso, você pode continuar trabalhando.",
      },
      pending: {
        title: "Aguardando",
        message:
          "Suas alterações estão salvas neste dispositivo e serão enviadas em breve.",
      },
      offline: {
        title: "Offline",
        message:
          "Suas alterações estão salvas neste dispositivo. Elas serão sincronizadas quando a conexão voltar.",
      },
      failed: {
        title: "Falha ao sincronizar",
        message:
          "Suas alterações estão salvas neste dispositivo. O Aplomb vai continuar tentando.",
      },
      needsReview: {
        title: "Aguardando sua revisão",
        message:
          "Algumas alterações precisam da sua decisão. Todo o resto foi sincronizado.",
      },
    },
  },
} as const;
