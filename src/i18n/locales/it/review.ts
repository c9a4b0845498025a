export const review = {
  title: "Modifiche da verificare",
  itemCount_one: "{{count, number}} modifica",
  itemCount_many: "{{count, number}} di modifiche",
  itemCount_other: "{{count, number}} modifiche",
  emptyTitle: "Niente da verificare",
  emptyMessage:
    "Se una modifica non si sincronizza o due dispositivi non concordano, la trovi qui.",
  badge: "Da verificare",
  announcement: {
    message_one: "{{count, number}} modifica da verificare",
    message_many: "{{count, number}} di modifiche da verificare",
    message_other: "{{count, number}} modifiche da verificare",
    action: "Verifica",
  },
  causes: {
    conflict: {
      title: "Due versioni",
      message:
        "Questo dato è stato modificato su due dispositivi. Scegli la versione da mantenere.",
    },
    invalid: {
      title: "Non accettata",
      message:
        "Il server non ha accettato la modifica, che resta solo su questo dispositivo. Correggila o inviala di nuovo.",
    },
    outdated: {
      title: "Esiste una versione più recente",
      message:
        "Un altro dispositivo ha salvato questo elemento dopo di te. Invia di nuovo la modifica o scartala.",
    },
    deleted: {
      title: "Elemento eliminato",
      message:
        "La modifica riguarda un elemento eliminato su un altro dispositivo, quindi non è stata salvata.",
    },
    "invalid-image": {
      title: "Non inviata",
      message:
        "Il server non ha accettato l’immagine, che resta solo su questo dispositivo.",
    },
    "file-missing": {
      title: "File mancante",
      message:
        "L’immagine non è più su questo dispositivo, quindi non può essere inviata.",
    },
    "refused-deletion": {
      title: "Non eliminato",
      message:
        "Hai eliminato questo elemento, ma nel frattempo la cartella è cambiata su un altro dispositivo. Controlla prima di decidere.",
    },
  },
  records: {
    patient: "Cartella",
    deletedPatient: "Cartella eliminata",
    cycle: "Ciclo",
    datedCycle: "Ciclo del {{date}}",
    session: "Seduta",
    datedSession: "Seduta del {{date}}",
    rebalancing: {
      pre: "Riequilibrazione, Pre",
      post: "Riequilibrazione, Post",
    },
    image: "Immagine",
    conflict: "Scelta tra due versioni",
  },
  fields: {
    unknown: "Altro dato",
    photo: "Foto",
    sessionDate: "Data",
    photoFamilies: "Famiglie di posture dalla foto",
    interviewFamilies: "Famiglie di posture dall’interrogatorio",
    scoliosisEnabled: "Valutazione scoliosi attiva",
    measuredAngle: "Angolo misurato",
    plumbLine: "Filo a piombo",
    archivedItem: "In archivio",
    deletedItem: "Eliminata",
  },
  values: {
    empty: "(vuoto)",
    yes: "Sì",
    no: "No",
    pair: "{{label}}: {{value}}",
    pain: "{{nrs, number}} su 10",
    plumbLine: "{{pixels, number}} px dal bordo sinistro",
    listRank: "Numero {{rank, number}} nell’elenco",
    unknownItem: "Una voce non ancora sincronizzata",
    imageUnavailable: "Immagine non disponibile",
    needsUpdate: "Aggiorna Aplomb per vedere questo dato.",
  },
  conflict: {
    currentValue: "Versione attuale",
    discardedValue: "Altra versione",
    combinedValue: "Entrambe le versioni",
    save_one: "Mantieni questa versione",
    save_many: "Mantieni queste versioni",
    save_other: "Mantieni queste versioni",
  },
  actions: {
    correct: "Correggi",
    retry: "Invia di nuovo",
    shareImage: "Salva o condividi l’immagine",
    discard: "Scarta",
  },
  discard: {
    "refused-edit": {
      title: "Scartare questa modifica?",
      message:
        "I dati inseriti andranno persi. Per conservarne una parte, tieni prima premuto il testo e copialo.",
      confirm: "Scarta la modifica",
    },
    "refused-upload": {
      title: "Scartare questa immagine?",
      message: "Non è mai stata inviata, quindi non si potrà recuperare.",
      confirm: "Scarta l’immagine",
    },
  },
  deletion: {
    keep: "Mantieni",
    delete: "Elimina comunque",
    title: "Eliminare comunque?",
    message:
      "{{patient}} · {{record}}\n\nTutto il contenuto, comprese le ultime modifiche, verrà eliminato da tutti i tuoi dispositivi. L’operazione è irreversibile.",
  },
  outcomes: {
    retried: "In coda per un nuovo invio.",
    discarded: "Modifica scartata.",
    kept: "L’elemento è stato mantenuto.",
    deleted: "L’elemento è stato eliminato.",
    resolved: "La tua scelta è stata salvata.",
    failed: "Impossibile salvare su questo dispositivo.",
    shareFailed:
      "Impossibile condividere l’immagine. È ancora su questo dispositivo.",
  },
  sync: {
    title: "Sincronizzazione",
    syncNow: "Sincronizza ora",
    lastSync: "Ultima volta",
    never: "Non ancora",
    unsentEdits: "Modifiche non inviate",
    unsentImages: "Immagini non inviate",
    reviewList: "Modifiche da verificare",
    states: {
      synced: {
        title: "Tutto aggiornato",
        message: "Tutto ciò che è su questo dispositivo è anche sul server.",
      },
      syncing: {
        title: "In corso",
        message: "Nel frattempo puoi continuare a lavorare.",
      },
      pending: {
        title: "In attesa",
        message:
          "Le modifiche sono salvate su questo dispositivo e verranno inviate a breve.",
      },
      offline: {
        title: "Offline",
        message:
          "Le modifiche sono salvate su questo dispositivo. Verranno sincronizzate quando tornerai online.",
      },
      failed: {
        title: "Sincronizzazione non riuscita",
        message:
          "Le modifiche sono salvate su questo dispositivo. Aplomb continuerà a riprovare.",
      },
      needsReview: {
        title: "In attesa di verifica",
        message:
          "Alcune modifiche richiedono una tua decisione. Tutto il resto è sincronizzato.",
      },
    },
  },
} as const;
