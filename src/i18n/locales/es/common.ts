export const common = {
  appName: "Aplomb",
  actions: {
    cancel: "Cancelar",
    close: "Cerrar",
    delete: "Eliminar",
    done: "Hecho",
    edit: "Editar",
    more: "Más acciones",
    retry: "Reintentar",
    save: "Guardar",
    undo: "Deshacer",
  },
  tabs: { Patients: "Pacientes", Activity: "Actividad", Settings: "Ajustes" },
  dates: { today: "Hoy", yesterday: "Ayer" },
  status: {
    loading: "Cargando",
    saving: "Guardando",
    saved: "Guardado",
    notSaved: "Error",
    offline: "Sin conexión: los cambios se sincronizarán",
    saveFailed:
      "No se ha podido guardar en este dispositivo. Comprueba el espacio libre.",
  },
  fields: {
    characterCount: "{{length, number}} de {{limit, number}} caracteres",
    clearSearch: "Borrar búsqueda",
    hidePassword: "Ocultar contraseña",
    showPassword: "Mostrar contraseña",
  },
  validation: {
    required: "Rellena este campo.",
    chooseOne: "Elige al menos una opción.",
    tooShort: "Usa al menos {{minimum, number}} caracteres.",
    tooLong: "Usa como máximo {{maximum, number}} caracteres.",
    email: "Introduce un correo, como nombre@example.com.",
    number: "Introduce un número, como {{example}}.",
    range: "Introduce un valor de {{minimum, number}} a {{maximum, number}}.",
    invalid: "Comprueba este valor.",
  },
  discard: {
    title: "¿Descartar los cambios?",
    message: "Lo que has introducido aquí no se ha guardado.",
    confirm: "Descartar cambios",
    cancel: "Seguir editando",
  },
  errors: {
    readTitle: "No se han podido abrir tus fichas",
    readMessage:
      "El almacenamiento del dispositivo no ha respondido. No se ha eliminado nada.",
    unexpectedTitle: "Algo ha fallado",
    unexpectedMessage: "Todo lo que has guardado sigue en este dispositivo.",
  },
} as const;
