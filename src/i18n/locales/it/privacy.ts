export const privacy = {
  lock: {
    title: "Blocco app",
    description: "Volto, impronta o codice",
    prompts: {
      enable: "Attiva il blocco app",
      disable: "Disattiva il blocco app",
      unlock: "Sblocca Aplomb",
    },
    enabled: "Ora Aplomb si blocca all’avvio e dopo un minuto fuori dall’app.",
    disabled: "Blocco app disattivato.",
    unavailable:
      "Impossibile attivare il blocco app. Imposta prima un codice o un’impronta sul dispositivo.",
    passwordTitle: "Disattiva con la password",
    passwordMessage:
      "Il dispositivo non ha potuto confermare che sei tu. Inserisci la password di Aplomb.",
    turnOff: "Disattiva il blocco",
  },
  offer: {
    title: "Proteggi le tue cartelle",
    message: "Blocca con volto, impronta o codice.",
    accept: "Attiva il blocco",
    decline: "Non ora",
  },
  locked: {
    title: "Aplomb è bloccato",
    message: "Sblocca con il volto, l’impronta o il codice.",
    unlock: "Sblocca",
    failed: "Impossibile confermare che sei tu. Riprova o usa la password.",
    usePassword: "Accedi con la password",
    signInTitle: "Accedere di nuovo?",
    signInMessage:
      "Servono la password e una connessione. Le cartelle e le modifiche non inviate restano su questo dispositivo.",
    signInConfirm: "Vai all’accesso",
  },
  export: {
    title: "Esporta i miei dati",
    summary: "Tutte le cartelle e le immagini",
    message:
      "Un unico file ZIP, senza password. Contiene dati sanitari: scegli con cura dove inviarlo.",
    contents: {
      spreadsheets: "Pazienti e risultati delle sedute, per Excel",
      records: "Tutti i dati completi, in formato JSON",
      images: "Tutte le foto e le immagini",
    },
    start: "Esporta",
    syncing: "Invio delle ultime modifiche…",
    downloading: "Download dei tuoi dati…",
    offline: "Sei offline. Connettiti per esportare i dati.",
    failed:
      "Il download si è interrotto. Controlla la connessione e lo spazio libero sul dispositivo.",
    incomplete:
      "Il file è pronto. Non include ciò che non è ancora arrivato al server:",
    shareFailed: "Il file è pronto, ma la condivisione non si è aperta.",
    share: "Condividi file",
  },
} as const;
