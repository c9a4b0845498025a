export const report = {
  channels: { mail: "Envoyer le bilan", share: "Partager le bilan" },
  fileName: "Bilan {{name}} {{date}}",
  mail: {
    subject: "Bilan de rééducation posturale\u00a0: {{name}}",
    body: "Bonjour,\n\nVous trouverez ci-joint le bilan de rééducation posturale concernant {{name}}.\n\n{{signature}}",
  },
  document: {
    title: "Bilan de kinésithérapie",
    method: "Rééducation Posturale Globale (RPG)",
    issued: "Établi le {{date}}",
    registration: "N°\u00a0professionnel {{registrationNumber}}",
    summary: "Synthèse du traitement",
    lastSession: "Dernière séance le {{date}}",
    legend:
      "Les chiffres ci-dessus sont la première et la dernière valeur de chaque cycle. Pré et Post sont mesurés avant et après le traitement d’une séance. La douleur est cotée de 0 à 10 sur l’échelle numérique (EN) et les tests de rééquilibration comptent les postures incorrectes. La variation d’une séance est un pourcentage du Pré\u00a0; elle est positive s’il y a moins de postures incorrectes, moins de douleur ou un angle plus grand. Dans les familles de postures, un point indique une case cochée lors de l’évaluation et un nombre compte les observations.",
    cycle: "Cycle\u00a0: {{title}}",
    change: "Variation",
    noAssessment: "Aucune évaluation renseignée",
    patientImages: "Images du dossier",
  },
  progress: {
    title: "Préparation du bilan",
    waitingForSync:
      "Le bilan sera créé dès que tous vos dossiers seront sur cet appareil, pour que rien ne manque.",
    downloading:
      "Récupération de l’image {{position, number}} sur {{total, number}}",
    resizing: "Ajout de l’image {{position, number}} sur {{total, number}}",
    reading: "Lecture du dossier",
    printing: "Mise en page",
  },
  skipImages: "Continuer sans images",
  missingImages: {
    title_one: "Il manque {{count, number}} image",
    title_many: "Il manque {{count, number}} d’images",
    title_other: "Il manque {{count, number}} images",
    downloading_one:
      "Elle n’est pas sur cet appareil et n’a pas pu être téléchargée. Vérifiez votre connexion ou excluez-la de ce bilan.",
    downloading_many:
      "Elles ne sont pas sur cet appareil et n’ont pas pu être téléchargées. Vérifiez votre connexion ou excluez-les de ce bilan.",
    downloading_other:
      "Elles ne sont pas sur cet appareil et n’ont pas pu être téléchargées. Vérifiez votre connexion ou excluez-les de ce bilan.",
    resizing_one:
      "Elle n’a pas pu être ajoutée. Son fichier est peut-être endommagé, ou l’appareil manque d’espace.",
    resizing_many:
      "Elles n’ont pas pu être ajoutées. Leurs fichiers sont peut-être endommagés, ou l’appareil manque d’espace.",
    resizing_other:
      "Elles n’ont pas pu être ajoutées. Leurs fichiers sont peut-être endommagés, ou l’appareil manque d’espace.",
    skip_one: "Continuer sans elle",
    skip_many: "Continuer sans elles",
    skip_other: "Continuer sans elles",
  },
  oversized: {
    title: "Le bilan dépasse {{limit, number}}\u00a0Mo",
    message:
      "Avec ses images, il pèse {{size}}\u00a0Mo, ce que beaucoup de messageries refusent. Les images restent dans le dossier dans tous les cas.",
    drop: "Exclure les images",
    keep: "Garder les images",
  },
  failure: {
    titles: {
      failed: "Impossible de créer le bilan",
      "timed-out": "La création du bilan a pris trop de temps",
    },
    withImages:
      "Un bilan sans images se crée plus vite et demande moins d’espace sur cet appareil.",
    withoutImages:
      "Vérifiez l’espace libre de cet appareil et réessayez, ou choisissez moins de cycles dans Personnaliser le bilan.",
  },
  delivery: {
    "no-mail-account": {
      title: "Aucun compte de messagerie sur cet appareil",
      message:
        "Le bilan est prêt. Vous pouvez le partager avec une autre app, l’imprimer ou l’enregistrer dans vos fichiers.",
    },
    "mail-failed": {
      title: "Impossible d’ouvrir l’app de messagerie",
      message: "Le bilan est prêt. Vous pouvez le partager avec une autre app.",
    },
    "share-failed": {
      title: "Impossible de partager le bilan",
      message:
        "Le bilan est prêt, mais le partage ne s’est pas ouvert. Réessayez.",
    },
  },
  customise: {
    title: "Personnaliser le bilan",
    cycles: {
      title: "Cycles",
      selected_one: "{{count, number}} sur {{total, number}} sélectionné",
      selected_many: "{{count, number}} sur {{total, number}} sélectionnés",
      selected_other: "{{count, number}} sur {{total, number}} sélectionnés",
      selectAll: "Sélectionner tous les cycles",
      deselectAll: "Désélectionner tous les cycles",
    },
    sectionsTitle: "Rubriques",
    sectionsDescription:
      "L’identité et les précautions sont toujours incluses.",
    sections: {
      history: {
        label: "Antécédents",
        description: "Avec l’anamnèse de chaque cycle",
      },
      notes: {
        label: "Notes",
        description: "Notes de la fiche, des séances et sur la scoliose",
      },
      charts: {
        label: "Courbes d’évolution",
        description: "Douleur, postures et angles au fil du temps",
      },
      images: {
        label: "Images",
        description: "Avec leurs étiquettes et les angles mesurés",
      },
    },
    images: {
      title: "Images à inclure",
      selected_one: "{{count, number}} sur {{total, number}} sélectionnée",
      selected_many: "{{count, number}} sur {{total, number}} sélectionnées",
      selected_other: "{{count, number}} sur {{total, number}} sélectionnées",
      selectAll: "Sélectionner toutes les images",
      deselectAll: "Désélectionner toutes les images",
    },
    selectAll: "Tout cocher",
    deselectAll: "Tout décocher",
    profilePhoto: "Photo de la fiche",
    profile: {
      title: "En-tête du bilan",
      emptyTitle: "Ajoutez votre nom et votre cabinet",
      emptyMessage: "Ils figurent en tête de chaque bilan.",
    },
  },
} as const;
