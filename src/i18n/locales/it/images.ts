export const images = {
  title: "Immagini",
  galleryTitles: {
    patient: "Immagini",
    cycle: "Immagini del ciclo",
    session: "Immagini della seduta",
  },
  add: "Aggiungi immagine",
  seeAll: "Vedi tutte ({{total, number}})",
  imageCount_one: "{{count, number}} immagine",
  imageCount_many: "{{count, number}} di immagini",
  imageCount_other: "{{count, number}} immagini",
  datedImage: "Immagine del {{date}}",
  empty: {
    title: "Ancora nessuna immagine",
    patient:
      "Aggiungi una radiografia o una foto. Qui compaiono anche le immagini delle sedute.",
    cycle:
      "Qui compaiono le immagini che aggiungi alle sedute di questo ciclo.",
    session: "Fotografa la postura prima e dopo il trattamento.",
  },
  views: {
    front: "Anteriore",
    back: "Posteriore",
    left: "Lato sinistro",
    right: "Lato destro",
  },
  phases: { pre: "Pre", post: "Post" },
  file: {
    loading: "Download in corso",
    unavailable: "Non ancora sul dispositivo",
  },
  upload: { pending: "In attesa di invio", failed: "Invio non riuscito" },
  consent: {
    missing: "Il consenso alle foto non è registrato nella scheda.",
    withdrawn: "Il consenso alle foto è stato revocato in data {{date}}.",
  },
  sources: { camera: "Scatta foto", gallery: "Scegli dalla galleria" },
  pickerFailed: {
    camera: "Nessuna foto ricevuta dalla fotocamera. Riprova.",
    gallery: "Nessuna foto ricevuta dalla galleria. Riprova.",
  },
  permission: {
    camera: {
      title: "Consenti l’accesso alla fotocamera",
      message:
        "Aplomb usa la fotocamera per fotografare i tuoi pazienti. Attiva l’accesso alla fotocamera nelle impostazioni del dispositivo. Tutto il resto funziona anche senza.",
    },
    gallery: {
      title: "Consenti l’accesso alle foto",
      message:
        "Aplomb ha bisogno del tuo permesso per aggiungere immagini dalla galleria. Attiva l’accesso alle foto nelle impostazioni del dispositivo. Tutto il resto funziona anche senza.",
    },
    openSettings: "Apri le impostazioni",
    dismiss: "Non ora",
  },
  import: {
    progress:
      "Aggiunta dell’immagine {{position, number}} di {{total, number}}",
    allAdded_one: "Immagine aggiunta.",
    allAdded_many: "{{count, number}} di immagini aggiunte.",
    allAdded_other: "{{count, number}} immagini aggiunte.",
    noneAdded_one: "L’immagine non è stata aggiunta",
    noneAdded_many: "{{count, number}} di immagini non sono state aggiunte",
    noneAdded_other: "{{count, number}} immagini non sono state aggiunte",
    someAdded_one:
      "{{count, number}} immagine su {{total, number}} non è stata aggiunta",
    someAdded_many:
      "{{count, number}} di immagini su {{total, number}} non sono state aggiunte",
    someAdded_other:
      "{{count, number}} immagini su {{total, number}} non sono state aggiunte",
    failed_one:
      "Impossibile salvare {{count, number}} immagine. Il file potrebbe essere danneggiato o lo spazio sul dispositivo esaurito.",
    failed_many:
      "Impossibile salvare {{count, number}} di immagini. I file potrebbero essere danneggiati o lo spazio sul dispositivo esaurito.",
    failed_other:
      "Impossibile salvare {{count, number}} immagini. I file potrebbero essere danneggiati o lo spazio sul dispositivo esaurito.",
    unavailable_one:
      "{{count, number}} immagine non è stata scaricata dalla libreria cloud. Connettiti a internet e sceglila di nuovo.",
    unavailable_many:
      "{{count, number}} di immagini non sono state scaricate dalla libreria cloud. Connettiti a internet e sceglile di nuovo.",
    unavailable_other:
      "{{count, number}} immagini non sono state scaricate dalla libreria cloud. Connettiti a internet e sceglile di nuovo.",
    dismiss: "OK",
  },
  photo: {
    label: "Foto di {{name}}",
    preview: "Nuova foto",
    add: "Aggiungi foto",
    replace: "Cambia foto",
    remove: "Rimuovi foto",
    removeShort: "Rimuovi",
    unavailable:
      "La foto non è stata scaricata dalla libreria cloud. Connettiti a internet e sceglila di nuovo.",
    corrupt: "Impossibile aprire il file. Scegli un’altra foto.",
    failed:
      "La foto non è stata salvata. Il file potrebbe essere danneggiato o lo spazio sul dispositivo esaurito.",
  },
  viewer: {
    position: "{{position, number}} di {{total, number}}",
    previous: "Immagine precedente",
    next: "Immagine successiva",
    zoomIn: "Ingrandisci",
    zoomOut: "Riduci",
    tags: "Etichette",
    measure: "Misura",
    compare: "Confronta",
  },
  tags: {
    title: "Etichetta l’immagine",
    view: "Vista",
    phase: "Fase",
    none: "Nessuna",
  },
  deletion: {
    title: "Eliminare questa immagine?",
    message:
      "L’immagine del {{date}} e le sue misure verranno rimosse da tutti i tuoi dispositivi. L’operazione è irreversibile.",
    confirm: "Elimina immagine",
    done: "Immagine eliminata.",
  },
  deleted: {
    title: "Questa immagine è stata eliminata",
    message: "È stata rimossa su un altro dispositivo.",
    action: "Indietro",
  },
} as const;
