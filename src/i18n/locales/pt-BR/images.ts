export const images = {
  title: "Imagens",
  galleryTitles: {
    patient: "Imagens",
    cycle: "Imagens do ciclo",
    session: "Imagens da sessão",
  },
  add: "Adicionar imagem",
  seeAll: "Ver todas ({{total, number}})",
  imageCount_one: "{{count, number}} imagem",
  imageCount_many: "{{count, number}} de imagens",
  imageCount_other: "{{count, number}} imagens",
  datedImage: "Imagem de {{date}}",
  empty: {
    title: "Nenhuma imagem ainda",
    patient:
      "Adicione uma radiografia ou uma foto. As imagens das sessões também aparecem aqui.",
    cycle: "As imagens adicionadas às sessões deste ciclo aparecem aqui.",
    session: "Fotografe a postura antes e depois do tratamento.",
  },
  views: {
    front: "Anterior",
    back: "Posterior",
    left: "Perfil esq.",
    right: "Perfil dir.",
  },
  phases: { pre: "Pré", post: "Pós" },
  file: { loading: "Baixando", unavailable: "Ainda não está no dispositivo" },
  upload: { pending: "Aguardando envio", failed: "Falha no envio" },
  consent: {
    missing: "O consentimento para fotos não está registrado na ficha.",
    withdrawn: "O consentimento para fotos foi revogado em {{date}}.",
  },
  sources: { camera: "Tirar foto", gallery: "Escolher da galeria" },
  pickerFailed: {
    camera: "Nenhuma foto foi recebida da câmera. Tente de novo.",
    gallery: "Nenhuma foto foi recebida da galeria. Tente de novo.",
  },
  permission: {
    camera: {
      title: "Permita o acesso à câmera",
      message:
        "O Aplomb precisa da câmera para fotografar seus pacientes. Ative o acesso à câmera nos ajustes do dispositivo. Todo o resto funciona sem ele.",
    },
    gallery: {
      title: "Permita o acesso às suas fotos",
      message:
        "O Aplomb precisa da sua permissão para adicionar imagens da galeria. Ative o acesso às fotos nos ajustes do dispositivo. Todo o resto funciona sem ele.",
    },
    openSettings: "Abrir ajustes",
    dismiss: "Agora não",
  },
  import: {
    progress: "Adicionando imagem {{position, number}} de {{total, number}}",
    allAdded_one: "Imagem adicionada.",
    allAdded_many: "{{count, number}} de imagens adicionadas.",
    allAdded_other: "{{count, number}} imagens adicionadas.",
    noneAdded_one: "A imagem não foi adicionada",
    noneAdded_many: "{{count, number}} de imagens não foram adicionadas",
    noneAdded_other: "{{count, number}} imagens não foram adicionadas",
    someAdded_one:
      "{{count, number}} de {{total, number}} imagens não foi adicionada",
    someAdded_many:
      "{{count, number}} de {{total, number}} imagens não foram adicionadas",
    someAdded_other:
      "{{count, number}} de {{total, number}} imagens não foram adicionadas",
    failed_one:
      "Não foi possível salvar {{count, number}} imagem. O arquivo pode estar danificado ou pode faltar espaço no dispositivo.",
    failed_many:
      "Não foi possível salvar {{count, number}} de imagens. Os arquivos podem estar danificados ou pode faltar espaço no dispositivo.",
    failed_other:
      "Não foi possível salvar {{count, number}} imagens. Os arquivos podem estar danificados ou pode faltar espaço no dispositivo.",
    unavailable_one:
      "{{count, number}} imagem não foi baixada da sua galeria na nuvem. Conecte-se à internet e escolha-a de novo.",
    unavailable_many:
      "{{count, number}} de imagens não foram baixadas da sua galeria na nuvem. Conecte-se à internet e escolha-as de novo.",
    unavailable_other:
      "{{count, number}} imagens não foram baixadas da sua galeria na nuvem. Conecte-se à internet e escolha-as de novo.",
    dismiss: "OK",
  },
  photo: {
    label: "Foto de {{name}}",
    preview: "Nova foto",
    add: "Adicionar foto",
    replace: "Trocar foto",
    remove: "Remover foto",
    removeShort: "Remover",
    unavailable:
      "A foto não foi baixada da sua galeria na nuvem. Conecte-se à internet e escolha-a de novo.",
    corrupt: "Não é possível abrir esse arquivo. Escolha outra foto.",
    failed:
      "A foto não foi salva. O arquivo pode estar danificado ou pode faltar espaço no dispositivo.",
  },
  viewer: {
    position: "{{position, number}} de {{total, number}}",
    previous: "Imagem anterior",
    next: "Próxima imagem",
    zoomIn: "Ampliar",
    zoomOut: "Reduzir",
    tags: "Etiquetas",
    measure: "Medir",
    compare: "Comparar",
  },
  tags: {
    title: "Etiquetar esta imagem",
    view: "Vista",
    phase: "Fase",
    none: "Nenhuma",
  },
  deletion: {
    title: "Excluir esta imagem?",
    message:
      "A imagem de {{date}} e as medidas feitas nela serão removidas de todos os seus dispositivos. Não é possível desfazer.",
    confirm: "Excluir imagem",
    done: "Imagem excluída.",
  },
  deleted: {
    title: "Esta imagem foi excluída",
    message: "Ela foi removida em outro dispositivo.",
    action: "Voltar",
  },
} as const;
