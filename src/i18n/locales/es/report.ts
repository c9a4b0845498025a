export const report = {
  channels: { mail: "Enviar informe", share: "Compartir informe" },
  fileName: "Informe {{name}} {{date}}",
  mail: {
    subject: "Informe de reeducación postural: {{name}}",
    body: "Hola:\n\nAdjunto el informe de reeducación postural de {{name}}.\n\n{{signature}}",
  },
  document: {
    title: "Informe de fisioterapia",
    method: "Reeducación Postural Global (RPG)",
    issued: "Emitido el {{date}}",
    registration: "N.º\u00a0de colegiación {{registrationNumber}}",
    summary: "Resumen del tratamiento",
    lastSession: "Última sesión: {{date}}",
    legend:
      "Las cifras anteriores son el primer y el último valor de cada ciclo. Pre y Post se miden antes y después del tratamiento de una sesión. El dolor se puntúa de 0 a 10 en la escala verbal numérica (EVN) y las pruebas de reequilibración cuentan las posturas incorrectas. La variación de una sesión es un porcentaje del Pre y es positiva si hay menos posturas incorrectas, menos dolor o un ángulo mayor. En las familias de posturas, un punto es una marca de quien valora y un número cuenta los hallazgos.",
    cycle: "Ciclo: {{title}}",
    change: "Variación",
    noAssessment: "Sin valoración registrada",
    patientImages: "Imágenes de la ficha",
  },
  progress: {
    title: "Preparando el informe",
    waitingForSync:
      "El informe se creará cuando todas tus fichas estén en este dispositivo, para que no falte nada.",
    downloading: "Obteniendo imagen {{position, number}} de {{total, number}}",
    resizing: "Añadiendo imagen {{position, number}} de {{total, number}}",
    reading: "Leyendo la ficha",
    printing: "Maquetando las páginas",
  },
  skipImages: "Continuar sin imágenes",
  missingImages: {
    title_one: "Falta {{count, number}} imagen",
    title_many: "Faltan {{count, number}} de imágenes",
    title_other: "Faltan {{count, number}} imágenes",
    downloading_one:
      "No está en este dispositivo y no se ha podido descargar. Comprueba la conexión o déjala fuera del informe.",
    downloading_many:
      "No están en este dispositivo y no se han podido descargar. Comprueba la conexión o déjalas fuera del informe.",
    downloading_other:
      "No están en este dispositivo y no se han podido descargar. Comprueba la conexión o déjalas fuera del informe.",
    resizing_one:
      "No se ha podido añadir. Puede que el archivo esté dañado o que falte espacio en el dispositivo.",
    resizing_many:
      "No se han podido añadir. Puede que los archivos estén dañados o que falte espacio en el dispositivo.",
    resizing_other:
      "No se han podido añadir. Puede que los archivos estén dañados o que falte espacio en el dispositivo.",
    skip_one: "Continuar sin ella",
    skip_many: "Continuar sin ellas",
    skip_other: "Continuar sin ellas",
  },
  oversized: {
    title: "El informe supera los {{limit, number}}\u00a0MB",
    message:
      "Con las imágenes ocupa {{size}}\u00a0MB, un tamaño que muchos servicios de correo rechazan. Las imágenes siguen en la ficha en cualquier caso.",
    drop: "Omitir las imágenes",
    keep: "Mantener las imágenes",
  },
  failure: {
    titles: {
      failed: "No se ha podido crear el informe",
      "timed-out": "El informe ha tardado demasiado",
    },
    withImages:
      "Un informe sin imágenes se crea más rápido y ocupa menos espacio en el dispositivo.",
    withoutImages:
      "Comprueba el espacio libre del dispositivo y vuelve a intentarlo, o elige menos ciclos en Personalizar informe.",
  },
  delivery: {
    "no-mail-account": {
      title: "No hay cuenta de correo en este dispositivo",
      message:
        "El informe está listo. Puedes compartirlo con otra app, imprimirlo o guardarlo en tus archivos.",
    },
    "mail-failed": {
      title: "No se ha podido abrir la app de correo",
      message: "El informe está listo. Puedes compartirlo con otra app.",
    },
    "share-failed": {
      title: "No se ha podido compartir el informe",
      message:
        "El informe está listo, pero no se ha abierto el menú de compartir. Vuelve a intentarlo.",
    },
  },
  customise: {
    title: "Personalizar informe",
    cycles: {
      title: "Ciclos",
      selected_one: "{{count, number}} de {{total, number}} seleccionado",
      selected_many: "{{count, number}} de {{total, number}} seleccionados",
      selected_other: "{{count, number}} de {{total, number}} seleccionados",
      selectAll: "Seleccionar todos los ciclos",
      deselectAll: "Desmarcar todos los ciclos",
    },
    sectionsTitle: "Secciones",
    sectionsDescription:
      "Los datos personales y las precauciones se incluyen siempre.",
    sections: {
      history: {
        label: "Antecedentes",
        description: "Con la anamnesis de cada ciclo",
      },
      notes: {
        label: "Notas",
        description: "Notas de la ficha, de las sesiones y de la escoliosis",
      },
      charts: {
        label: "Gráficos de evolución",
        description: "Dolor, posturas y ángulos a lo largo del tiempo",
      },
      images: {
        label: "Imágenes",
        description: "Con sus etiquetas y los ángulos medidos",
      },
    },
    images: {
      title: "Imágenes incluidas",
      selected_one: "{{count, number}} de {{total, number}} seleccionada",
      selected_many: "{{count, number}} de {{total, number}} seleccionadas",
      selected_other: "{{count, number}} de {{total, number}} seleccionadas",
      selectAll: "Seleccionar todas las imágenes",
      deselectAll: "Desmarcar todas las imágenes",
    },
    selectAll: "Marcar todo",
    deselectAll: "Desmarcar todo",
    profilePhoto: "Foto de la ficha",
    profile: {
      title: "Encabezado del informe",
      emptyTitle: "Añade tu nombre y tu clínica",
      emptyMessage: "Aparecen al principio de cada informe.",
    },
  },
} as const;
