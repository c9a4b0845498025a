export const review = {
  title: "Modifications à vérifier",
  itemCount_one: "{{count, number}} modification",
  itemCount_many: "{{count, number}} de modifications",
  itemCount_other: "{{count, number}} modifications",
  emptyTitle: "Rien à vérifier",
  emptyMessage:
    "Si une modification ne peut pas être synchronisée ou si deux appareils divergent, elle vous attend ici.",
  badge: "À vérifier",
  announcement: {
    message_one: "{{count, number}} modification à vérifier",
    message_many: "{{count, number}} de modifications à vérifier",
    message_other: "{{count, number}} modifications à vérifier",
    action: "Vérifier",
  },
  causes: {
    conflict: {
      title: "Deux versions",
      message:
        "Cet élément a été modifié sur deux appareils. Choisissez la version à garder.",
    },
    invalid: {
      title: "Refusée",
      message:
        "Le serveur a refusé cette modification, qui n’est donc que sur cet appareil. Corrigez-la ou renvoyez-la.",
    },
    outdated: {
      title: "Une version plus récente existe",
      message:
        "Un autre appareil a enregistré cet élément après vous. Renvoyez votre modification ou abandonnez-la.",
    },
    deleted: {
      title: "Élément supprimé",
      message:
        "Cette modification porte sur un élément supprimé sur un autre appareil et n’a donc pas pu être enregistrée.",
    },
    "invalid-image": {
      title: "Non envoyée",
      message:
        "Le serveur a refusé cette image, qui n’est donc que sur cet appareil.",
    },
    "file-missing": {
      title: "Fichier introuvable",
      message:
        "Cette image n’est plus sur cet appareil et ne peut donc pas être envoyée.",
    },
    "refused-deletion": {
      title: "Non supprimé",
      message:
        "Vous avez supprimé cet élément, mais le dossier a changé entre-temps sur un autre appareil. Vérifiez avant de décider.",
    },
  },
  records: {
    patient: "Dossier",
    deletedPatient: "Dossier supprimé",
    cycle: "Cycle",
    datedCycle: "Cycle du {{date}}",
    session: "Séance",
    datedSession: "Séance du {{date}}",
    rebalancing: { pre: "Rééquilibration, Pré", post: "Rééquilibration, Post" },
    image: "Image",
    conflict: "Choix entre deux versions",
  },
  fields: {
    unknown: "Autre information",
    photo: "Photo",
    sessionDate: "Date",
    photoFamilies: "Familles de postures d’après la photo",
    interviewFamilies: "Familles de postures d’après l’interrogatoire",
    scoliosisEnabled: "Évaluation scoliose activée",
    measuredAngle: "Angle mesuré",
    plumbLine: "Fil à plomb",
    archivedItem: "Archivé",
    deletedItem: "Supprimé",
  },
  values: {
    empty: "(vide)",
    yes: "Oui",
    no: "Non",
    pair: "{{label}}\u00a0: {{value}}",
    pain: "{{nrs, number}} sur 10",
    plumbLine: "À {{pixels, number}} px du bord gauche",
    listRank: "Numéro {{rank, number}} dans la liste",
    unknownItem: "Un élément pas encore synchronisé",
    imageUnavailable: "Image indisponible",
    needsUpdate: "Mettez à jour Aplomb pour voir cet élément.",
  },
  conflict: {
    currentValue: "Version actuelle",
    discardedValue: "Autre version",
    combinedValue: "Les deux versions",
    save_one: "Garder cette version",
    save_many: "Garder ces versions",
    save_other: "Garder ces versions",
  },
  actions: {
    correct: "Corriger",
    retry: "Renvoyer",
    shareImage: "Enregistrer ou partager",
    discard: "Abandonner",
  },
  discard: {
    "refused-edit": {
      title: "Abandonner cette modification\u00a0?",
      message:
        "Votre saisie sera perdue. Pour en garder une partie, faites d’abord un appui long sur le texte pour le copier.",
      confirm: "Abandonner la modification",
    },
    "refused-upload": {
      title: "Abandonner cette image\u00a0?",
      message:
        "Elle n’a jamais été envoyée et ne pourra donc pas être récupérée.",
      confirm: "Abandonner l’image",
    },
  },
  deletion: {
    keep: "Garder",
    delete: "Supprimer quand même",
    title: "Supprimer quand même\u00a0?",
    message:
      "{{patient}} · {{record}}\n\nTout son contenu, y compris les dernières modifications, sera supprimé de tous vos appareils. Cette action est irréversible.",
  },
  outcomes: {
    retried: "En attente d’un nouvel envoi.",
    discarded: "Modification abandonnée.",
    kept: "L’élément a été conservé.",
    deleted: "L’élément a été supprimé.",
    resolved: "Votre choix a été enregistré.",
    failed: "Impossible d’enregistrer sur cet appareil.",
    shareFailed:
      "Impossible de partager l’image. Elle est toujours sur cet appareil.",
  },
  sync: {
    title: "Synchronisation",
    syncNow: "Synchroniser",
    lastSync: "Dernière fois",
    never: "Pas encore",
    unsentEdits: "Modifications non envoyées",
    unsentImages: "Images non envoyées",
    reviewList: "Modifications à vérifier",
    states: {
      synced: {
        title: "À jour",
        message: "Tout ce qui est sur cet appareil est aussi sur le serveur.",
      },
      syncing: {
        title: "En cours",
        message: "Vous pouvez continuer à travailler pendant ce temps.",
      },
      pending: {
        title: "En attente",
        message:
          "Vos modifications sont enregistrées sur cet appareil et seront bientôt envoyées.",
      },
      offline: {
        title: "Hors ligne",
        message:
          "Vos modifications sont enregistrées sur cet appareil. Elles seront synchronisées au retour de la connexion.",
      },
      failed: {
        title: "Échec de la synchronisation",
        message:
          "Vos modifications sont enregistrées sur cet appareil. Aplomb continuera d’essayer.",
      },
      needsReview: {
        title: "En attente de vérification",
        message:
          "Certaines modifications attendent votre décision. Tout le reste est synchronisé.",
      },
    },
  },
} as const;
