export const common = {
  appName: "Aplomb",
  actions: {
    cancel: "Cancelar",
    close: "Fechar",
    delete: "Excluir",
    done: "Concluir",
    edit: "Editar",
    more: "Mais ações",
    retry: "Tentar de novo",
    save: "Salvar",
    undo: "Desfazer",
  },
  tabs: { Patients: "Pacientes", Activity: "Atividade", Settings: "Ajustes" },
  dates: { today: "Hoje", yesterday: "Ontem" },
  status: {
    loading: "Carregando",
    saving: "Salvando",
    saved: "Salvo",
    notSaved: "Não salvo",
    offline: "Offline – as alterações serão sincronizadas",
    saveFailed:
      "Não foi possível salvar neste dispositivo. Confira o espaço livre.",
  },
  fields: {
    characterCount: "{{length, number}} de {{limit, number}} caracteres",
    clearSearch: "Limpar busca",
    hidePassword: "Ocultar senha",
    showPassword: "Mostrar senha",
  },
  validation: {
    required: "Preencha este campo.",
    chooseOne: "Escolha pelo menos uma opção.",
    tooShort: "Use pelo menos {{minimum, number}} caracteres.",
    tooLong: "Use no máximo {{maximum, number}} caracteres.",
    email: "Digite um e-mail, como nome@example.com.",
    number: "Digite um número, como {{example}}.",
    range: "Digite um valor de {{minimum, number}} a {{maximum, number}}.",
    invalid: "Confira este valor.",
  },
  discard: {
    title: "Descartar as alterações?",
    message: "O que você preencheu aqui não foi salvo.",
    confirm: "Descartar alterações",
    cancel: "Continuar editando",
  },
  errors: {
    readTitle: "Não foi possível abrir seus prontuários",
    readMessage:
      "O armazenamento do dispositivo não respondeu. Nada foi excluído.",
    unexpectedTitle: "Algo deu errado",
    unexpectedMessage: "Tudo o que você salvou continua neste dispositivo.",
  },
} as const;
