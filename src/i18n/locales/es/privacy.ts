export const privacy = {
  lock: {
    title: "Bloqueo de la app",
    description: "Cara, huella o código",
    prompts: {
      enable: "Activar el bloqueo de la app",
      disable: "Desactivar el bloqueo de la app",
      unlock: "Desbloquear Aplomb",
    },
    enabled:
      "Ahora Aplomb se bloquea al abrirse y tras un minuto fuera de la app.",
    disabled: "Bloqueo de la app desactivado.",
    unavailable:
      "No se ha podido activar el bloqueo. Configura antes un código o una huella en este dispositivo.",
    passwordTitle: "Desactivar con tu contraseña",
    passwordMessage:
      "El dispositivo no ha podido confirmar que eres tú. Introduce tu contraseña de Aplomb.",
    turnOff: "Desactivar bloqueo",
  },
  offer: {
    title: "Protege tus fichas",
    message: "Bloquea con cara, huella o código.",
    accept: "Activar",
    decline: "Ahora no",
  },
  locked: {
    title: "Aplomb está bloqueado",
    message: "Desbloquea con tu cara, tu huella o tu código.",
    unlock: "Desbloquear",
    failed:
      "No se ha podido confirmar que eres tú. Vuelve a intentarlo o usa tu contraseña.",
    usePassword: "Acceder con contraseña",
    signInTitle: "¿Volver a acceder?",
    signInMessage:
      "Necesitarás tu contraseña y conexión. Tus fichas y los cambios sin enviar siguen en este dispositivo.",
    signInConfirm: "Ir al acceso",
  },
  export: {
    title: "Exportar mis datos",
    summary: "Todas las fichas e imágenes",
    message:
      "Un único archivo ZIP, sin contraseña. Contiene datos de salud, así que elige con cuidado adónde lo envías.",
    contents: {
      spreadsheets: "Pacientes y resultados de las sesiones, para Excel",
      records: "Todos los registros completos, en JSON",
      images: "Todas las fotos e imágenes",
    },
    start: "Exportar",
    syncing: "Enviando tus últimos cambios…",
    downloading: "Descargando tus datos…",
    offline: "No tienes conexión. Conéctate para exportar tus datos.",
    failed:
      "La descarga se ha interrumpido. Comprueba la conexión y el espacio libre del dispositivo.",
    incomplete:
      "El archivo está listo. No incluye lo que aún no ha llegado al servidor:",
    shareFailed:
      "El archivo está listo, pero no se ha abierto el menú de compartir.",
    share: "Compartir archivo",
  },
} as const;
