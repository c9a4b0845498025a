export const account = {
  profile: {
    title: "Il tuo profilo",
    emptyName: "Aggiungi il tuo nome",
    emptyDetails: "Compare nelle tue relazioni",
    identity: "Fisioterapista",
    description:
      "Questi dati intestano ogni relazione. Sono tutti facoltativi.",
    contact: "Contatti",
    fields: {
      name: "Nome",
      practiceName: "Studio",
      registrationNumber: "Numero di iscrizione all’albo",
      phone: "Telefono",
      email: "Email",
      address: "Indirizzo",
    },
    emailHint: "Compare nelle relazioni. Non cambia l’email con cui accedi.",
    saved: "Profilo salvato.",
  },
  changePassword: {
    title: "Cambia password",
    heading: "Scegli una nuova password",
    message:
      "Gli altri tuoi dispositivi ti chiederanno di accedere di nuovo. I loro dati restano.",
    submit: "Cambia password",
    changed: "Password cambiata.",
  },
  unsent: {
    editCount_one: "{{count, number}} modifica non inviata",
    editCount_many: "{{count, number}} di modifiche non inviate",
    editCount_other: "{{count, number}} modifiche non inviate",
    imageCount_one: "{{count, number}} immagine non inviata",
    imageCount_many: "{{count, number}} di immagini non inviate",
    imageCount_other: "{{count, number}} immagini non inviate",
    draftCount_one: "{{count, number}} scheda paziente non salvata",
    draftCount_many: "{{count, number}} di schede paziente non salvate",
    draftCount_other: "{{count, number}} schede paziente non salvate",
    refusalCount_one: "{{count, number}} modifica da verificare",
    refusalCount_many: "{{count, number}} di modifiche da verificare",
    refusalCount_other: "{{count, number}} modifiche da verificare",
  },
  signOut: {
    action: "Esci",
    title: "Vuoi uscire?",
    message:
      "Le cartelle restano nel tuo account. Vengono rimosse da questo dispositivo e tornano quando accedi.",
    unsentTitle: "Uscire e perdere le modifiche?",
    unsentMessage:
      "Questi dati sono solo su questo dispositivo. Se esci, vengono cancellati per sempre.",
    openSyncStatus: "Vedi la sincronizzazione",
    acceptLoss: "Queste modifiche non mi servono",
    confirmLoss: "Cancella ed esci",
    failed:
      "Impossibile cancellare i dati dal dispositivo. L’accesso è ancora attivo.",
  },
  deletion: {
    title: "Elimina account",
    heading: "Cosa verrà eliminato",
    description: "Per sempre, dal server e da questo dispositivo.",
    removed: {
      records: "Ogni paziente, con anamnesi, cicli e sedute",
      images: "Tutte le foto e le immagini",
      account: "I tuoi elenchi, il profilo e le credenziali",
    },
    preparation: "Prima di procedere",
    otherDevices:
      "Esci prima dagli altri tuoi dispositivi, per cancellare le loro copie.",
    passwordHint: "Inserisci la password per confermare che sei tu.",
    submit: "Elimina il mio account",
    confirmTitle: "Eliminare questo account?",
    confirmMessage:
      "L’account {{email}} e tutte le sue cartelle verranno eliminati. L’operazione è irreversibile.",
    confirm: "Elimina tutto",
  },
} as const;
