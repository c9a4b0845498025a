export const report = {
  channels: { mail: "Invia relazione", share: "Condividi relazione" },
  fileName: "Relazione {{name}} {{date}}",
  mail: {
    subject: "Relazione di rieducazione posturale: {{name}}",
    body: "Buongiorno,\n\nin allegato la relazione di rieducazione posturale di {{name}}.\n\n{{signature}}",
  },
  document: {
    title: "Relazione fisioterapica",
    method: "Rieducazione Posturale Globale (RPG)",
    issued: "Redatta in data {{date}}",
    registration: "Iscrizione all’albo n.\u00a0{{registrationNumber}}",
    summary: "Sintesi del trattamento",
    lastSession: "Ultima seduta: {{date}}",
    legend:
      "I valori qui sopra sono il primo e l’ultimo di ogni ciclo. Pre e Post si misurano prima e dopo il trattamento di una seduta. Il dolore è valutato da 0 a 10 sulla scala numerica (NRS) e i test di riequilibrazione contano le posture scorrette. La variazione di una seduta è una percentuale del Pre ed è positiva con meno posture scorrette, meno dolore o un angolo più ampio. Nelle famiglie di posture, un punto è un segno di chi valuta e un numero conta i reperti.",
    cycle: "Ciclo: {{title}}",
    change: "Variazione",
    noAssessment: "Nessuna valutazione registrata",
    patientImages: "Immagini della cartella",
  },
  progress: {
    title: "Preparazione della relazione",
    waitingForSync:
      "La relazione verrà creata quando tutte le cartelle saranno su questo dispositivo, così non mancherà nulla.",
    downloading:
      "Recupero dell’immagine {{position, number}} di {{total, number}}",
    resizing:
      "Aggiunta dell’immagine {{position, number}} di {{total, number}}",
    reading: "Lettura della cartella",
    printing: "Impaginazione",
  },
  skipImages: "Continua senza immagini",
  missingImages: {
    title_one: "Manca {{count, number}} immagine",
    title_many: "Mancano {{count, number}} di immagini",
    title_other: "Mancano {{count, number}} immagini",
    downloading_one:
      "Non è sul dispositivo e non è stato possibile scaricarla. Controlla la connessione o escludila dalla relazione.",
    downloading_many:
      "Non sono sul dispositivo e non è stato possibile scaricarle. Controlla la connessione o escludile dalla relazione.",
    downloading_other:
      "Non sono sul dispositivo e non è stato possibile scaricarle. Controlla la connessione o escludile dalla relazione.",
    resizing_one:
      "Impossibile aggiungerla. Il file potrebbe essere danneggiato o lo spazio sul dispositivo esaurito.",
    resizing_many:
      "Impossibile aggiungerle. I file potrebbero essere danneggiati o lo spazio sul dispositivo esaurito.",
    resizing_other:
      "Impossibile aggiungerle. I file potrebbero essere danneggiati o lo spazio sul dispositivo esaurito.",
    skip_one: "Escludila e continua",
    skip_many: "Escludile e continua",
    skip_other: "Escludile e continua",
  },
  oversized: {
    title: "La relazione supera i {{limit, number}}\u00a0MB",
    message:
      "Con le immagini occupa {{size}}\u00a0MB, troppi per molti servizi di posta. Le immagini restano comunque nella cartella.",
    drop: "Escludi le immagini",
    keep: "Mantieni le immagini",
  },
  failure: {
    titles: {
      failed: "Impossibile creare la relazione",
      "timed-out": "La relazione ha richiesto troppo tempo",
    },
    withImages:
      "Una relazione senza immagini si crea più in fretta e occupa meno spazio sul dispositivo.",
    withoutImages:
      "Controlla lo spazio libero sul dispositivo e riprova, oppure scegli meno cicli in Personalizza relazione.",
  },
  delivery: {
    "no-mail-account": {
      title: "Nessun account di posta sul dispositivo",
      message:
        "La relazione è pronta. Puoi condividerla con un’altra app, stamparla o salvarla tra i tuoi file.",
    },
    "mail-failed": {
      title: "Impossibile aprire l’app di posta",
      message: "La relazione è pronta. Puoi condividerla con un’altra app.",
    },
    "share-failed": {
      title: "Impossibile condividere la relazione",
      message:
        "La relazione è pronta, ma la condivisione non si è aperta. Riprova.",
    },
  },
  customise: {
    title: "Personalizza relazione",
    cycles: {
      title: "Cicli",
      selected_one: "{{count, number}} di {{total, number}} selezionato",
      selected_many: "{{count, number}} di {{total, number}} selezionati",
      selected_other: "{{count, number}} di {{total, number}} selezionati",
      selectAll: "Seleziona tutti i cicli",
      deselectAll: "Deseleziona tutti i cicli",
    },
    sectionsTitle: "Sezioni",
    sectionsDescription:
      "I dati anagrafici e le precauzioni sono sempre inclusi.",
    sections: {
      history: { label: "Anamnesi", description: "Generale e di ogni ciclo" },
      notes: {
        label: "Note",
        description: "Note della scheda, delle sedute e sulla scoliosi",
      },
      charts: {
        label: "Grafici dell’andamento",
        description: "Dolore, posture e angoli nel tempo",
      },
      images: {
        label: "Immagini",
        description: "Con etichette e angoli misurati",
      },
    },
    images: {
      title: "Immagini da includere",
      selected_one: "{{count, number}} di {{total, number}} selezionata",
      selected_many: "{{count, number}} di {{total, number}} selezionate",
      selected_other: "{{count, number}} di {{total, number}} selezionate",
      selectAll: "Seleziona tutte le immagini",
      deselectAll: "Deseleziona tutte le immagini",
    },
    selectAll: "Seleziona tutto",
    deselectAll: "Deseleziona tutto",
    profilePhoto: "Foto della scheda",
    profile: {
      title: "Intestazione della relazione",
      emptyTitle: "Aggiungi nome e studio",
      emptyMessage: "Compaiono in cima a ogni relazione.",
    },
  },
} as const;
