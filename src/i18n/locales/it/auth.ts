export const auth = {
  tagline: "Le cartelle di rieducazione posturale, seduta dopo seduta.",
  fields: {
    email: "Email",
    password: "Password",
    currentPassword: "Password attuale",
    newPassword: "Nuova password",
    passwordHint: "Almeno {{minimum, number}} caratteri",
    code: "Codice di 8 cifre",
    codeFormat: "Inserisci le 8 cifre ricevute via email.",
  },
  signIn: {
    title: "Accedi",
    submit: "Accedi",
    forgotPassword: "Password dimenticata?",
    newHere: "Prima volta qui?",
    recordsKept:
      "Accedi di nuovo. Le cartelle e le modifiche non inviate restano su questo dispositivo.",
  },
  removal: {
    action: "Rimuovi",
    title: "Rimuovere queste cartelle?",
    message:
      "Le cartelle di {{email}} saranno rimosse da questo dispositivo. Le modifiche mai inviate andranno perse.",
    confirm: "Rimuovi le cartelle",
    failed: "Impossibile rimuovere le cartelle. Riprova.",
  },
  register: {
    title: "Crea un account",
    heading: "Ti diamo il benvenuto in Aplomb",
    message: "Con un solo account hai le stesse cartelle su telefono e tablet.",
    submit: "Crea account",
  },
  reset: {
    title: "Reimposta password",
    requestHeading: "Ricevi un codice via email",
    requestMessage:
      "Inserisci l’email del tuo account. Ti invieremo un codice per scegliere una nuova password.",
    sendCode: "Invia codice",
    haveCode: "Ho già un codice",
    confirmHeading: "Controlla la tua email",
    confirmMessage:
      "Se esiste un account per {{email}}, il codice è in arrivo. Vale 30\u00a0minuti.",
    resend: "Invia un nuovo codice",
    resent: "Nuovo codice inviato. Usa l’email più recente.",
    submit: "Salva e accedi",
  },
  refusals: {
    "wrong-credentials": "L’email o la password non è corretta.",
    "email-taken": "Esiste già un account con questa email. Prova ad accedere.",
    "invalid-code":
      "Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.",
    "wrong-password": "Questa non è la tua password attuale.",
  },
  failures: {
    unreachable: "Server non raggiungibile",
    "rate-limited": "Troppi tentativi. Riprova tra 15\u00a0minuti.",
    "reset-rate-limited":
      "Troppi codici richiesti. Usa l’ultimo o riprova tra un’ora.",
    "email-unavailable":
      "Il server non riesce a inviare email. Riprova più tardi o avvisa chi lo gestisce.",
    "invalid-input":
      "Il server non ha accettato questi dati. Controllali e riprova.",
    "storage-failed":
      "Impossibile salvare sul dispositivo. Controlla lo spazio libero.",
  },
} as const;
