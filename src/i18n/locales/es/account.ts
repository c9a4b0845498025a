export const account = {
  profile: {
    title: "Tu perfil",
    emptyName: "Añade tu nombre",
    emptyDetails: "Aparece en tus informes",
    identity: "Fisioterapeuta",
    description: "Estos datos encabezan cada informe. Todos son opcionales.",
    contact: "Contacto",
    fields: {
      name: "Nombre",
      practiceName: "Clínica",
      registrationNumber: "Número de colegiación",
      phone: "Teléfono",
      email: "Correo",
      address: "Dirección",
    },
    emailHint: "Aparece en los informes. No cambia tu correo de acceso.",
    saved: "Perfil guardado.",
  },
  changePassword: {
    title: "Cambiar contraseña",
    heading: "Elige una nueva contraseña",
    message:
      "Tus otros dispositivos te pedirán acceder de nuevo. Conservarán sus fichas.",
    submit: "Cambiar contraseña",
    changed: "Contraseña cambiada.",
  },
  unsent: {
    editCount_one: "{{count, number}} cambio sin enviar",
    editCount_many: "{{count, number}} de cambios sin enviar",
    editCount_other: "{{count, number}} cambios sin enviar",
    imageCount_one: "{{count, number}} imagen sin enviar",
    imageCount_many: "{{count, number}} de imágenes sin enviar",
    imageCount_other: "{{count, number}} imágenes sin enviar",
    draftCount_one: "{{count, number}} ficha de paciente sin guardar",
    draftCount_many: "{{count, number}} de fichas de paciente sin guardar",
    draftCount_other: "{{count, number}} fichas de paciente sin guardar",
    refusalCount_one: "{{count, number}} cambio por revisar",
    refusalCount_many: "{{count, number}} de cambios por revisar",
    refusalCount_other: "{{count, number}} cambios por revisar",
  },
  signOut: {
    action: "Salir de la cuenta",
    title: "¿Salir de la cuenta?",
    message:
      "Tus fichas siguen en tu cuenta. Se quitan de este dispositivo y vuelven cuando accedas.",
    unsentTitle: "¿Salir y perder los cambios?",
    unsentMessage:
      "Estos datos solo están en este dispositivo. Si sales, se borran para siempre.",
    openSyncStatus: "Ver la sincronización",
    acceptLoss: "No necesito estos cambios",
    confirmLoss: "Borrar y salir",
    failed:
      "No se han podido borrar los datos del dispositivo. Sigues dentro de tu cuenta.",
  },
  deletion: {
    title: "Eliminar cuenta",
    heading: "Qué se eliminará",
    description: "Para siempre, del servidor y de este dispositivo.",
    removed: {
      records: "Cada paciente, con sus antecedentes, ciclos y sesiones",
      images: "Todas las fotos e imágenes",
      account: "Tus listas, tu perfil y tus datos de acceso",
    },
    preparation: "Antes de continuar",
    otherDevices:
      "Sal antes de la cuenta en tus otros dispositivos, para borrar sus copias.",
    passwordHint: "Introduce tu contraseña para confirmar que eres tú.",
    submit: "Eliminar mi cuenta",
    confirmTitle: "¿Eliminar esta cuenta?",
    confirmMessage:
      "Se eliminarán la cuenta {{email}} y todas sus fichas. No se puede deshacer.",
    confirm: "Eliminar todo",
  },
} as const;
