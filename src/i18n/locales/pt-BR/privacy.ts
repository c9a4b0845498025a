export const privacy = {
  lock: {
    title: "Bloqueio do app",
    description: "Rosto, digital ou código",
    prompts: {
      enable: "Ativar o bloqueio do app",
      disable: "Desativar o bloqueio do app",
      unlock: "Desbloquear o Aplomb",
    },
    enabled:
      "Agora o Aplomb é bloqueado ao abrir e após um minuto fora do app.",
    disabled: "Bloqueio do app desativado.",
    unavailable:
      "Não foi possível ativar o bloqueio. Cadastre antes um código ou uma digital neste dispositivo.",
    passwordTitle: "Desativar com sua senha",
    passwordMessage:
      "O dispositivo não conseguiu confirmar que é você. Digite sua senha do Aplomb.",
    turnOff: "Desativar bloqueio",
  },
  offer: {
    title: "Proteja seus prontuários",
    message: "Bloqueie com rosto, digital ou código.",
    accept: "Ativar",
    decline: "Agora não",
  },
  locked: {
    title: "O Aplomb está bloqueado",
    message: "Desbloqueie com seu rosto, sua digital ou seu código.",
    unlock: "Desbloquear",
    failed:
      "Não foi possível confirmar que é você. Tente de novo ou use sua senha.",
    usePassword: "Entrar com a senha",
    signInTitle: "Entrar de novo?",
    signInMessage:
      "Você vai precisar da senha e de conexão. Seus prontuários e as alterações não enviadas continuam neste dispositivo.",
    signInConfirm: "Entrar de novo",
  },
  export: {
    title: "Exportar meus dados",
    summary: "Todos os prontuários e imagens",
    message:
      "Um único arquivo ZIP, sem senha. Ele contém dados de saúde, então escolha o destino com cuidado.",
    contents: {
      spreadsheets: "Pacientes e resultados das sessões, para Excel",
      records: "Todos os registros completos, em JSON",
      images: "Todas as fotos e imagens",
    },
    start: "Exportar",
    syncing: "Enviando suas últimas alterações…",
    downloading: "Baixando seus dados…",
    offline: "Você está offline. Conecte-se para exportar seus dados.",
    failed:
      "O download foi interrompido. Confira a conexão e o espaço livre do dispositivo.",
    incomplete:
      "O arquivo está pronto. Ele não inclui o que ainda não chegou ao servidor:",
    shareFailed: "O arquivo está pronto, mas o compartilhamento não abriu.",
    share: "Compartilhar arquivo",
  },
} as const;
