export const auth = {
  tagline: "Prontuários de reeducação postural, sessão a sessão.",
  fields: {
    email: "E-mail",
    password: "Senha",
    currentPassword: "Senha atual",
    newPassword: "Nova senha",
    passwordHint: "Pelo menos {{minimum, number}} caracteres",
    code: "Código de 8 dígitos",
    codeFormat: "Digite os 8 dígitos recebidos por e-mail.",
  },
  signIn: {
    title: "Entrar",
    submit: "Entrar",
    forgotPassword: "Esqueceu a senha?",
    newHere: "Primeira vez?",
    recordsKept:
      "Entre de novo. Seus prontuários e as alterações não enviadas continuam neste dispositivo.",
  },
  removal: {
    action: "Remover",
    title: "Remover estes prontuários?",
    message:
      "Os prontuários de {{email}} serão removidos deste dispositivo. As alterações não enviadas serão perdidas.",
    confirm: "Remover prontuários",
    failed: "Não foi possível remover os prontuários. Tente novamente.",
  },
  register: {
    title: "Criar uma conta",
    heading: "Boas-vindas ao Aplomb",
    message:
      "Com uma só conta, você tem os mesmos prontuários no celular e no tablet.",
    submit: "Criar conta",
  },
  reset: {
    title: "Redefinir senha",
    requestHeading: "Receba um código por e-mail",
    requestMessage:
      "Digite o e-mail da sua conta. Enviaremos um código para você escolher uma nova senha.",
    sendCode: "Enviar código",
    haveCode: "Já tenho um código",
    confirmHeading: "Confira seu e-mail",
    confirmMessage:
      "Se houver uma conta com {{email}}, o código está a caminho. Ele vale por 30\u00a0minutos.",
    resend: "Enviar novo código",
    resent: "Novo código enviado. Use o e-mail mais recente.",
    submit: "Salvar e entrar",
  },
  refusals: {
    "wrong-credentials": "E-mail ou senha incorretos.",
    "email-taken": "Já existe uma conta com este e-mail. Entre com ela.",
    "invalid-code":
      "O código está incorreto ou expirou. Confira ou peça um novo.",
    "wrong-password": "Esta não é sua senha atual.",
  },
  failures: {
    unreachable: "Sem conexão com o servidor",
    "rate-limited": "Muitas tentativas. Tente de novo em 15\u00a0minutos.",
    "reset-rate-limited":
      "Muitos códigos solicitados. Use o último ou tente de novo em uma hora.",
    "email-unavailable":
      "O servidor não consegue enviar e-mails. Tente mais tarde ou avise quem o administra.",
    "invalid-input":
      "O servidor não aceitou estes dados. Confira e tente de novo.",
    "storage-failed":
      "Não foi possível salvar neste dispositivo. Confira o espaço livre.",
  },
} as const;
