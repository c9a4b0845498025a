export const auth = {
  tagline: "Tus fichas de reeducación postural, sesión a sesión.",
  fields: {
    email: "Correo",
    password: "Contraseña",
    currentPassword: "Contraseña actual",
    newPassword: "Nueva contraseña",
    passwordHint: "Al menos {{minimum, number}} caracteres",
    code: "Código de 8 dígitos",
    codeFormat: "Introduce los 8 dígitos del correo.",
  },
  signIn: {
    title: "Acceder",
    submit: "Acceder",
    forgotPassword: "¿Has olvidado la contraseña?",
    newHere: "¿Primera vez?",
    recordsKept:
      "Vuelve a acceder. Tus fichas y los cambios sin enviar siguen en este dispositivo.",
  },
  removal: {
    action: "Quitar",
    title: "¿Quitar estas fichas?",
    message:
      "Las fichas de {{email}} se quitarán de este dispositivo. Los cambios sin enviar se perderán.",
    confirm: "Quitar las fichas",
    failed: "No se han podido quitar las fichas. Inténtalo de nuevo.",
  },
  register: {
    title: "Crear una cuenta",
    heading: "Te damos la bienvenida a Aplomb",
    message:
      "Con una sola cuenta tienes las mismas fichas en el móvil y en la tableta.",
    submit: "Crear cuenta",
  },
  reset: {
    title: "Restablecer contraseña",
    requestHeading: "Recibe un código por correo",
    requestMessage:
      "Introduce el correo de tu cuenta. Te enviaremos un código para elegir una nueva contraseña.",
    sendCode: "Enviar código",
    haveCode: "Ya tengo un código",
    confirmHeading: "Revisa tu correo",
    confirmMessage:
      "Si hay una cuenta con {{email}}, el código está en camino. Es válido durante 30\u00a0minutos.",
    resend: "Enviar otro código",
    resent: "Nuevo código enviado. Usa el correo más reciente.",
    submit: "Guardar y acceder",
  },
  refusals: {
    "wrong-credentials": "El correo o la contraseña no son correctos.",
    "email-taken": "Ya hay una cuenta con este correo. Accede con ella.",
    "invalid-code":
      "El código es incorrecto o ha caducado. Compruébalo o pide otro.",
    "wrong-password": "Esta no es tu contraseña actual.",
  },
  failures: {
    unreachable: "No se puede conectar con el servidor",
    "rate-limited":
      "Demasiados intentos. Vuelve a intentarlo en 15\u00a0minutos.",
    "reset-rate-limited":
      "Has pedido demasiados códigos. Usa el último o vuelve a intentarlo en una hora.",
    "email-unavailable":
      "El servidor no puede enviar correos. Inténtalo más tarde o avisa a quien lo administra.",
    "invalid-input":
      "El servidor no ha aceptado estos datos. Compruébalos y vuelve a intentarlo.",
    "storage-failed":
      "No se ha podido guardar en este dispositivo. Comprueba el espacio libre.",
  },
} as const;
