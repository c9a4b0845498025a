export const images = {
  title: "Imágenes",
  galleryTitles: {
    patient: "Imágenes",
    cycle: "Imágenes del ciclo",
    session: "Imágenes de la sesión",
  },
  add: "Añadir imagen",
  seeAll: "Ver todas ({{total, number}})",
  imageCount_one: "{{count, number}} imagen",
  imageCount_many: "{{count, number}} de imágenes",
  imageCount_other: "{{count, number}} imágenes",
  datedImage: "Imagen del {{date}}",
  empty: {
    title: "Aún no hay imágenes",
    patient:
      "Añade una radiografía o una foto. Aquí aparecen también las imágenes de las sesiones.",
    cycle:
      "Aquí aparecen las imágenes que añadas a las sesiones de este ciclo.",
    session: "Fotografía la postura antes y después del tratamiento.",
  },
  views: {
    front: "Anterior",
    back: "Posterior",
    left: "Perfil izq.",
    right: "Perfil dcho.",
  },
  phases: { pre: "Pre", post: "Post" },
  file: {
    loading: "Descargando",
    unavailable: "Aún no está en el dispositivo",
  },
  upload: { pending: "Pendiente de envío", failed: "Error de envío" },
  consent: {
    missing: "En la ficha no consta el consentimiento para fotos.",
    withdrawn: "El consentimiento para fotos se retiró el {{date}}.",
  },
  sources: { camera: "Hacer foto", gallery: "Elegir de la galería" },
  pickerFailed: {
    camera: "No ha llegado ninguna foto de la cámara. Vuelve a intentarlo.",
    gallery: "No ha llegado ninguna foto de la galería. Vuelve a intentarlo.",
  },
  permission: {
    camera: {
      title: "Permite el acceso a la cámara",
      message:
        "Aplomb necesita la cámara para fotografiar a tus pacientes. Activa el acceso a la cámara en los ajustes del dispositivo. Todo lo demás funciona sin él.",
    },
    gallery: {
      title: "Permite el acceso a tus fotos",
      message:
        "Aplomb necesita tu permiso para añadir imágenes de la galería. Activa el acceso a las fotos en los ajustes del dispositivo. Todo lo demás funciona sin él.",
    },
    openSettings: "Abrir ajustes",
    dismiss: "Ahora no",
  },
  import: {
    progress: "Añadiendo imagen {{position, number}} de {{total, number}}",
    allAdded_one: "Imagen añadida.",
    allAdded_many: "{{count, number}} de imágenes añadidas.",
    allAdded_other: "{{count, number}} imágenes añadidas.",
    noneAdded_one: "No se ha añadido la imagen",
    noneAdded_many: "No se han añadido {{count, number}} de imágenes",
    noneAdded_other: "No se han añadido {{count, number}} imágenes",
    someAdded_one:
      "No se ha añadido {{count, number}} de {{total, number}} imágenes",
    someAdded_many:
      "No se han añadido {{count, number}} de {{total, number}} imágenes",
    someAdded_other:
      "No se han añadido {{count, number}} de {{total, number}} imágenes",
    failed_one:
      "No se ha podido guardar {{count, number}} imagen. Puede que el archivo esté dañado o que falte espacio en el dispositivo.",
    failed_many:
      "No se han podido guardar {{count, number}} de imágenes. Puede que los archivos estén dañados o que falte espacio en el dispositivo.",
    failed_other:
      "No se han podido guardar {{count, number}} imágenes. Puede que los archivos estén dañados o que falte espacio en el dispositivo.",
    unavailable_one:
      "No se ha descargado {{count, number}} imagen de tu fototeca en la nube. Conéctate a internet y vuelve a elegirla.",
    unavailable_many:
      "No se han descargado {{count, number}} de imágenes de tu fototeca en la nube. Conéctate a internet y vuelve a elegirlas.",
    unavailable_other:
      "No se han descargado {{count, number}} imágenes de tu fototeca en la nube. Conéctate a internet y vuelve a elegirlas.",
    dismiss: "Aceptar",
  },
  photo: {
    label: "Foto de {{name}}",
    preview: "Nueva foto",
    add: "Añadir foto",
    replace: "Cambiar foto",
    remove: "Quitar foto",
    removeShort: "Quitar",
    unavailable:
      "La foto no se ha descargado de tu fototeca en la nube. Conéctate a internet y vuelve a elegirla.",
    corrupt: "No se puede abrir ese archivo. Elige otra foto.",
    failed:
      "La foto no se ha guardado. Puede que el archivo esté dañado o que falte espacio en el dispositivo.",
  },
  viewer: {
    position: "{{position, number}} de {{total, number}}",
    previous: "Imagen anterior",
    next: "Imagen siguiente",
    zoomIn: "Ampliar",
    zoomOut: "Reducir",
    tags: "Etiquetas",
    measure: "Medir",
    compare: "Comparar",
  },
  tags: {
    title: "Etiquetar esta imagen",
    view: "Vista",
    phase: "Fase",
    none: "Ninguna",
  },
  deletion: {
    title: "¿Eliminar esta imagen?",
    message:
      "La imagen del {{date}} y sus mediciones se eliminarán de todos tus dispositivos. No se puede deshacer.",
    confirm: "Eliminar imagen",
    done: "Imagen eliminada.",
  },
  deleted: {
    title: "Esta imagen se ha eliminado",
    message: "Se ha quitado desde otro dispositivo.",
    action: "Volver",
  },
} as const;
