export const cycles = {
  status: { open: "En cours", closed: "Terminé" },
  start: { open: "Depuis le {{date}}", closed: "Débuté le {{date}}" },
  sessionCount_one: "{{count, number}}\u00a0séance",
  sessionCount_many: "{{count, number}}\u00a0de séances",
  sessionCount_other: "{{count, number}}\u00a0séances",
  section: {
    title: "Cycles",
    add: "Cycle",
    addLabel: "Ajouter un cycle",
    emptyTitle: "Pas encore de cycle",
    emptyMessage: "Un cycle regroupe les séances d’un même traitement.",
  },
  detail: {
    title: "Cycle",
    sessions: "Séances",
    goToImages: "Aller aux images",
    addSession: "Séance",
    addSessionLabel: "Ajouter une séance",
    emptyTitle: "Pas encore de séance",
    emptyMessage: "Ajoutez la première séance pour commencer l’évaluation.",
  },
  sessionRow: {
    painChange: "Douleur de {{pre, number}} à {{post, number}}",
    painPre: "Douleur {{value, number}} avant",
    painPost: "Douleur {{value, number}} après",
    noPain: "Douleur non renseignée",
    imageCount_one: "{{count, number}}\u00a0image",
    imageCount_many: "{{count, number}}\u00a0d’images",
    imageCount_other: "{{count, number}}\u00a0images",
  },
  form: {
    createTitle: "Nouveau cycle",
    editTitle: "Modifier le cycle",
    startsSession:
      "Aucun cycle n’est en cours. Ouvrez-en un pour commencer la séance du jour.",
    saveAndStart: "Enregistrer et commencer",
    startDate: "Date de début",
    bodyAreas: "Zones du corps",
    history: "Anamnèse du cycle",
    historyPlaceholder: "Le motif, son apparition et ce qui l’aggrave",
    status: "Statut",
  },
  deletion: {
    action: "Supprimer le cycle",
    title: "Supprimer le cycle «\u00a0{{title}}\u00a0»\u00a0?",
    emptyMessage:
      "Il ne contient aucune séance. Cette action est irréversible.",
    message_one:
      "{{count, number}} séance et ses images seront aussi supprimées. Cette action est irréversible.",
    message_many:
      "{{count, number}} de séances et leurs images seront aussi supprimées. Cette action est irréversible.",
    message_other:
      "{{count, number}} séances et leurs images seront aussi supprimées. Cette action est irréversible.",
    done: "Cycle supprimé.",
  },
} as const;
