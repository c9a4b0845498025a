export const cycles = {
  status: { open: "Abierto", closed: "Cerrado" },
  start: { open: "Desde el {{date}}", closed: "Inicio: {{date}}" },
  sessionCount_one: "{{count, number}}\u00a0sesión",
  sessionCount_many: "{{count, number}}\u00a0de sesiones",
  sessionCount_other: "{{count, number}}\u00a0sesiones",
  section: {
    title: "Ciclos",
    add: "Ciclo",
    addLabel: "Añadir ciclo",
    emptyTitle: "Aún no hay ciclos",
    emptyMessage: "Un ciclo reúne las sesiones de un mismo tratamiento.",
  },
  detail: {
    title: "Ciclo",
    sessions: "Sesiones",
    goToImages: "Ir a las imágenes",
    addSession: "Sesión",
    addSessionLabel: "Añadir sesión",
    emptyTitle: "Aún no hay sesiones",
    emptyMessage: "Añade la primera sesión para empezar la valoración.",
  },
  sessionRow: {
    painChange: "Dolor de {{pre, number}} a {{post, number}}",
    painPre: "Dolor {{value, number}} antes",
    painPost: "Dolor {{value, number}} después",
    noPain: "Dolor sin registrar",
    imageCount_one: "{{count, number}}\u00a0imagen",
    imageCount_many: "{{count, number}}\u00a0de imágenes",
    imageCount_other: "{{count, number}}\u00a0imágenes",
  },
  form: {
    createTitle: "Nuevo ciclo",
    editTitle: "Editar ciclo",
    startsSession:
      "No hay ningún ciclo abierto. Abre uno para empezar la sesión de hoy.",
    saveAndStart: "Guardar y empezar sesión",
    startDate: "Fecha de inicio",
    bodyAreas: "Zonas del cuerpo",
    history: "Anamnesis del ciclo",
    historyPlaceholder: "El motivo de consulta, su inicio y qué lo agrava",
    status: "Estado",
  },
  deletion: {
    action: "Eliminar ciclo",
    title: "¿Eliminar el ciclo «{{title}}»?",
    emptyMessage: "No tiene sesiones. No se puede deshacer.",
    message_one:
      "También se eliminarán {{count, number}} sesión y sus imágenes. No se puede deshacer.",
    message_many:
      "También se eliminarán {{count, number}} de sesiones y sus imágenes. No se puede deshacer.",
    message_other:
      "También se eliminarán {{count, number}} sesiones y sus imágenes. No se puede deshacer.",
    done: "Ciclo eliminado.",
  },
} as const;
