export const common = {
  appName: "Aplomb",
  actions: {
    cancel: "Annulla",
    close: "Chiudi",
    delete: "Elimina",
    done: "Fine",
    edit: "Modifica",
    more: "Altre azioni",
    retry: "Riprova",
    save: "Salva",
    undo: "Annulla",
  },
  tabs: {
    Patients: "Pazienti",
    Activity: "Attività",
    Settings: "Impostazioni",
  },
  dates: { today: "Oggi", yesterday: "Ieri" },
  status: {
    loading: "Caricamento",
    saving: "In corso",
    saved: "Salvato",
    notSaved: "Errore",
    offline: "Offline – sincronizzazione in attesa",
    saveFailed:
      "Impossibile salvare sul dispositivo. Controlla lo spazio libero.",
  },
  fields: {
    characterCount: "{{length, number}} di {{limit, number}} caratteri",
    clearSearch: "Cancella ricerca",
    hidePassword: "Nascondi password",
    showPassword: "Mostra password",
  },
  validation: {
    required: "Compila questo campo.",
    chooseOne: "Scegli almeno una voce.",
    tooShort: "Usa almeno {{minimum, number}} caratteri.",
    tooLong: "Usa al massimo {{maximum, number}} caratteri.",
    email: "Inserisci un indirizzo email, ad esempio nome@example.com.",
    number: "Inserisci un numero, ad esempio {{example}}.",
    range: "Inserisci un valore da {{minimum, number}} a {{maximum, number}}.",
    invalid: "Controlla questo valore.",
  },
  discard: {
    title: "Scartare le modifiche?",
    message: "I dati inseriti qui non sono stati salvati.",
    confirm: "Scarta le modifiche",
    cancel: "Continua a modificare",
  },
  errors: {
    readTitle: "Impossibile aprire le cartelle",
    readMessage:
      "La memoria del dispositivo non ha risposto. Non è stato eliminato nulla.",
    unexpectedTitle: "Qualcosa è andato storto",
    unexpectedMessage:
      "Tutto ciò che hai salvato è ancora su questo dispositivo.",
  },
} as const;
