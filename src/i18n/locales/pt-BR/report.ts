export const report = {
  channels: { mail: "Enviar relatório", share: "Compartilhar relatório" },
  fileName: "Relatório {{name}} {{date}}",
  mail: {
    subject: "Relatório de reeducação postural: {{name}}",
    body: "Olá,\n\nSegue em anexo o relatório de reeducação postural de {{name}}.\n\n{{signature}}",
  },
  document: {
    title: "Relatório de fisioterapia",
    method: "Reeducação Postural Global (RPG)",
    issued: "Emitido em {{date}}",
    registration: "Registro profissional {{registrationNumber}}",
    summary: "Resumo do tratamento",
    lastSession: "Última sessão em {{date}}",
    legend:
      "Os números acima são o primeiro e o último valor de cada ciclo. Pré e Pós são medidos antes e depois do tratamento de uma sessão. A dor é avaliada de 0 a 10 na escala verbal numérica (EVN), e os testes de reequilibração contam as posturas incorretas. A variação de uma sessão é uma porcentagem do Pré e é positiva quando há menos posturas incorretas, menos dor ou um ângulo maior. Nas famílias de posturas, um ponto é uma marcação de quem avalia e um número conta os achados.",
    cycle: "Ciclo: {{title}}",
    change: "Variação",
    noAssessment: "Nenhuma avaliação registrada",
    patientImages: "Imagens do prontuário",
  },
  progress: {
    title: "Preparando o relatório",
    waitingForSync:
      "O relatório será criado quando todos os prontuários estiverem neste dispositivo, para que nada fique de fora.",
    downloading: "Obtendo imagem {{position, number}} de {{total, number}}",
    resizing: "Adicionando imagem {{position, number}} de {{total, number}}",
    reading: "Lendo o prontuário",
    printing: "Montando as páginas",
  },
  skipImages: "Continuar sem imagens",
  missingImages: {
    title_one: "Falta {{count, number}} imagem",
    title_many: "Faltam {{count, number}} de imagens",
    title_other: "Faltam {{count, number}} imagens",
    downloading_one:
      "Ela não está neste dispositivo e não foi possível baixá-la. Confira a conexão ou deixe-a fora do relatório.",
    downloading_many:
      "Elas não estão neste dispositivo e não foi possível baixá-las. Confira a conexão ou deixe-as fora do relatório.",
    downloading_other:
      "Elas não estão neste dispositivo e não foi possível baixá-las. Confira a conexão ou deixe-as fora do relatório.",
    resizing_one:
      "Não foi possível adicioná-la. O arquivo pode estar danificado ou pode faltar espaço no dispositivo.",
    resizing_many:
      "Não foi possível adicioná-las. Os arquivos podem estar danificados ou pode faltar espaço no dispositivo.",
    resizing_other:
      "Não foi possível adicioná-las. Os arquivos podem estar danificados ou pode faltar espaço no dispositivo.",
    skip_one: "Continuar sem ela",
    skip_many: "Continuar sem elas",
    skip_other: "Continuar sem elas",
  },
  oversized: {
    title: "O relatório passa de {{limit, number}}\u00a0MB",
    message:
      "Com as imagens, ele ocupa {{size}}\u00a0MB, tamanho que muitos serviços de e-mail recusam. As imagens continuam no prontuário de qualquer forma.",
    drop: "Omitir as imagens",
    keep: "Manter as imagens",
  },
  failure: {
    titles: {
      failed: "Não foi possível criar o relatório",
      "timed-out": "O relatório demorou demais",
    },
    withImages:
      "Um relatório sem imagens fica pronto mais rápido e ocupa menos espaço no dispositivo.",
    withoutImages:
      "Confira o espaço livre do dispositivo e tente de novo, ou escolha menos ciclos em Personalizar relatório.",
  },
  delivery: {
    "no-mail-account": {
      title: "Nenhuma conta de e-mail neste dispositivo",
      message:
        "O relatório está pronto. Você pode compartilhá-lo por outro app, imprimi-lo ou salvá-lo nos seus arquivos.",
    },
    "mail-failed": {
      title: "Não foi possível abrir o app de e-mail",
      message:
        "O relatório está pronto. Você pode compartilhá-lo por outro app.",
    },
    "share-failed": {
      title: "Não foi possível compartilhar o relatório",
      message:
        "O relatório está pronto, mas o compartilhamento não abriu. Tente de novo.",
    },
  },
  customise: {
    title: "Personalizar relatório",
    cycles: {
      title: "Ciclos",
      selected_one: "{{count, number}} de {{total, number}} selecionado",
      selected_many: "{{count, number}} de {{total, number}} selecionados",
      selected_other: "{{count, number}} de {{total, number}} selecionados",
      selectAll: "Selecionar todos os ciclos",
      deselectAll: "Desmarcar todos os ciclos",
    },
    sectionsTitle: "Seções",
    sectionsDescription:
      "Os dados pessoais e as precauções são sempre incluídos.",
    sections: {
      history: {
        label: "Histórico clínico",
        description: "Com a anamnese de cada ciclo",
      },
      notes: {
        label: "Anotações",
        description: "Anotações da ficha, das sessões e da escoliose",
      },
      charts: {
        label: "Gráficos de evolução",
        description: "Dor, posturas e ângulos ao longo do tempo",
      },
      images: {
        label: "Imagens",
        description: "Com etiquetas e ângulos medidos",
      },
    },
    images: {
      title: "Imagens a incluir",
      selected_one: "{{count, number}} de {{total, number}} selecionada",
      selected_many: "{{count, number}} de {{total, number}} selecionadas",
      selected_other: "{{count, number}} de {{total, number}} selecionadas",
      selectAll: "Selecionar todas as imagens",
      deselectAll: "Desmarcar todas as imagens",
    },
    selectAll: "Marcar tudo",
    deselectAll: "Desmarcar tudo",
    profilePhoto: "Foto da ficha",
    profile: {
      title: "Cabeçalho do relatório",
      emptyTitle: "Adicione seu nome e sua clínica",
      emptyMessage: "Eles aparecem no topo de cada relatório.",
    },
  },
} as const;
