export const cycles = {
  status: { open: "Aperto", closed: "Chiuso" },
  start: { open: "Dal {{date}}", closed: "Inizio: {{date}}" },
  sessionCount_one: "{{count, number}}\u00a0seduta",
  sessionCount_many: "{{count, number}}\u00a0di sedute",
  sessionCount_other: "{{count, number}}\u00a0sedute",
  section: {
    title: "Cicli",
    add: "Ciclo",
    addLabel: "Aggiungi ciclo",
    emptyTitle: "Ancora nessun ciclo",
    emptyMessage: "Un ciclo raccoglie le sedute di uno stesso trattamento.",
  },
  detail: {
    title: "Ciclo",
    sessions: "Sedute",
    goToImages: "Vai alle immagini",
    addSession: "Seduta",
    addSessionLabel: "Aggiungi seduta",
    emptyTitle: "Ancora nessuna seduta",
    emptyMessage: "Aggiungi la prima seduta per iniziare la valutazione.",
  },
  sessionRow: {
    painChange: "Dolore da {{pre, number}} a {{post, number}}",
    painPre: "Dolore {{value, number}} prima",
    painPost: "Dolore {{value, number}} dopo",
    noPain: "Dolore non registrato",
    imageCount_one: "{{count, number}}\u00a0immagine",
    imageCount_many: "{{count, number}}\u00a0di immagini",
    imageCount_other: "{{count, number}}\u00a0immagini",
  },
  form: {
    createTitle: "Nuovo ciclo",
    editTitle: "Modifica ciclo",
    startsSession:
      "Non ci sono cicli aperti. Aprine uno per iniziare la seduta di oggi.",
    saveAndStart: "Salva e inizia la seduta",
    startDate: "Data di inizio",
    bodyAreas: "Distretti corporei",
    history: "Anamnesi del ciclo",
    historyPlaceholder: "Il disturbo, l’esordio e cosa lo aggrava",
    status: "Stato",
  },
  deletion: {
    action: "Elimina ciclo",
    title: "Eliminare il ciclo “{{title}}”?",
    emptyMessage: "Non contiene sedute. L’operazione è irreversibile.",
    message_one:
      "Verrà eliminata anche {{count, number}} seduta, con le sue immagini. L’operazione è irreversibile.",
    message_many:
      "Verranno eliminate anche {{count, number}} di sedute, con le loro immagini. L’operazione è irreversibile.",
    message_other:
      "Verranno eliminate anche {{count, number}} sedute, con le loro immagini. L’operazione è irreversibile.",
    done: "Ciclo eliminato.",
  },
} as const;
