export const review = {
  title: "Cambios por revisar",
  itemCount_one: "{{count, number}} cambio",
  itemCount_many: "{{count, number}} de cambios",
  itemCount_other: "{{count, number}} cambios",
  emptyTitle: "Nada que revisar",
  emptyMessage:
    "Si un cambio no se puede sincronizar o dos dispositivos no coinciden, lo encontrarás aquí.",
  badge: "Por revisar",
  announcement: {
    message_one: "{{count, number}} cambio por revisar",
    message_many: "{{count, number}} de cambios por revisar",
    message_other: "{{count, number}} cambios por revisar",
    action: "Revisar",
  },
  causes: {
    conflict: {
      title: "Dos versiones",
      message:
        "Esto se ha cambiado en dos dispositivos. Elige qué versión conservar.",
    },
    invalid: {
      title: "No aceptado",
      message:
        "El servidor no ha aceptado el cambio, así que solo está en este dispositivo. Corrígelo o vuelve a enviarlo.",
    },
    outdated: {
      title: "Hay una versión más reciente",
      message:
        "Otro dispositivo ha guardado este registro después que tú. Vuelve a enviar tu cambio o descártalo.",
    },
    deleted: {
      title: "Registro eliminado",
      message:
        "Esto pertenece a un registro eliminado en otro dispositivo, así que no se ha podido guardar.",
    },
    "invalid-image": {
      title: "Sin enviar",
      message:
        "El servidor no ha aceptado la imagen, así que solo está en este dispositivo.",
    },
    "file-missing": {
      title: "Falta el archivo",
      message:
        "La imagen ya no está en este dispositivo, así que no se puede enviar.",
    },
    "refused-deletion": {
      title: "No eliminado",
      message:
        "Has eliminado esto, pero entretanto la ficha ha cambiado en otro dispositivo. Compruébalo antes de decidir.",
    },
  },
  records: {
    patient: "Ficha",
    deletedPatient: "Ficha eliminada",
    cycle: "Ciclo",
    datedCycle: "Ciclo del {{date}}",
    session: "Sesión",
    datedSession: "Sesión del {{date}}",
    rebalancing: { pre: "Reequilibración, Pre", post: "Reequilibración, Post" },
    image: "Imagen",
    conflict: "Elección entre dos versiones",
  },
  fields: {
    unknown: "Otro dato",
    photo: "Foto",
    sessionDate: "Fecha",
    photoFamilies: "Familias de posturas según la foto",
    interviewFamilies: "Familias de posturas según el interrogatorio",
    scoliosisEnabled: "Valoración de escoliosis activada",
    measuredAngle: "Ángulo medido",
    plumbLine: "Plomada",
    archivedItem: "Archivado",
    deletedItem: "Eliminado",
  },
  values: {
    empty: "(vacío)",
    yes: "Sí",
    no: "No",
    pair: "{{label}}: {{value}}",
    pain: "{{nrs, number}} de 10",
    plumbLine: "A {{pixels, number}} px del borde izquierdo",
    listRank: "Número {{rank, number}} de la lista",
    unknownItem: "Un elemento aún sin sincronizar",
    imageUnavailable: "Imagen no disponible",
    needsUpdate: "Actualiza Aplomb para ver esto.",
  },
  conflict: {
    currentValue: "Versión actual",
    discardedValue: "Otra versión",
    combinedValue: "Ambas versiones",
    save_one: "Conservar esta versión",
    save_many: "Conservar estas versiones",
    save_other: "Conservar estas versiones",
  },
  actions: {
    correct: "Corregir",
    retry: "Reenviar",
    shareImage: "Guardar o compartir imagen",
    discard: "Descartar",
  },
  discard: {
    "refused-edit": {
      title: "¿Descartar este cambio?",
      message:
        "Lo que has introducido se perderá. Para conservar algo, mantén pulsado antes el texto y cópialo.",
      confirm: "Descartar cambio",
    },
    "refused-upload": {
      title: "¿Descartar esta imagen?",
      message: "Nunca se ha enviado, así que no se podrá recuperar.",
      confirm: "Descartar imagen",
    },
  },
  deletion: {
    keep: "Conservar",
    delete: "Eliminar de todos modos",
    title: "¿Eliminar de todos modos?",
    message:
      "{{patient}} · {{record}}\n\nTodo su contenido, incluidos los últimos cambios, se eliminará de todos tus dispositivos. No se puede deshacer.",
  },
  outcomes: {
    retried: "En cola para reenviar.",
    discarded: "Cambio descartado.",
    kept: "Se ha conservado el registro.",
    deleted: "Se ha eliminado el registro.",
    resolved: "Se ha guardado tu elección.",
    failed: "No se ha podido guardar en este dispositivo.",
    shareFailed:
      "No se ha podido compartir la imagen. Sigue en este dispositivo.",
  },
  sync: {
    title: "Sincronización",
    syncNow: "Sincronizar ahora",
    lastSync: "Última vez",
    never: "Aún no",
    unsentEdits: "Cambios sin enviar",
    unsentImages: "Imágenes sin enviar",
    reviewList: "Cambios por revisar",
    states: {
      synced: {
        title: "Todo al día",
        message:
          "Todo lo que hay en este dispositivo está también en el servidor.",
      },
      syncing: {
        title: "Sincronizando",
        message: "Mientras tanto, puedes seguir trabajando.",
      },
      pending: {
        title: "Pendiente",
        message:
          "Tus cambios están guardados en este dispositivo y se enviarán en breve.",
      },
      offline: {
        title: "Sin conexión",
        message:
          "Tus cambios están guardados en este dispositivo. Se sincronizarán cuando vuelvas a tener conexión.",
      },
      failed: {
        title: "Error al sincronizar",
        message:
          "Tus cambios están guardados en este dispositivo. Aplomb seguirá intentándolo.",
      },
      needsReview: {
        title: "Pendiente de revisión",
        message:
          "Algunos cambios necesitan tu decisión. Todo lo demás se ha sincronizado.",
      },
    },
  },
} as const;
