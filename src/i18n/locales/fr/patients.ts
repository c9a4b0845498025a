export const patients = {
  precautionsBanner: "Précaution\u00a0: {{precautions}}",
  age_one: "{{count, number}} an",
  age_many: "{{count, number}} d’années",
  age_other: "{{count, number}} ans",
  showMore: "Voir plus",
  showLess: "Voir moins",
  noBirthDate: "Sans date de naissance",
  born: "Naissance\u00a0: {{date}}",
  sex: { F: "Féminin", M: "Masculin", other: "Autre" },
  fields: {
    firstName: "Prénom",
    lastName: "Nom",
    birthDate: "Date de naissance",
    sex: "Sexe",
    occupation: "Profession",
    phone: "Téléphone",
    email: "E-mail",
    precautions: "Précautions",
    notes: "Notes",
  },
  list: {
    add: "Créer un dossier",
    search: "Rechercher par nom",
    filterLabel: "Filtrer les dossiers",
    filters: {
      all: "Tous {{total, number}}",
      inTreatment: "En traitement {{total, number}}",
      archived: "Archives {{total, number}}",
    },
    lastSession: "Dernière séance",
    noSessions: "Aucune séance",
    emptyTitle: "Pas encore de patients",
    emptyMessage:
      "Créez un premier dossier pour y noter les antécédents, les cycles et les séances.",
    noMatchTitle: "Aucun résultat pour «\u00a0{{query}}\u00a0»",
    noMatchInFilterTitle:
      "Aucun résultat pour «\u00a0{{query}}\u00a0» avec ce filtre",
    noMatchMessage:
      "Vérifiez l’orthographe ou ne saisissez que les premières lettres.",
    otherMatches: {
      all_one: "{{count, number}} résultat dans Tous.",
      all_many: "{{count, number}} de résultats dans Tous.",
      all_other: "{{count, number}} résultats dans Tous.",
      archived_one: "{{count, number}} résultat dans Archives.",
      archived_many: "{{count, number}} de résultats dans Archives.",
      archived_other: "{{count, number}} résultats dans Archives.",
    },
    showFilter: { all: "Tout afficher", archived: "Afficher les archives" },
    emptyFilter: {
      all: {
        title: "Tous vos dossiers sont archivés",
        message: "Créez un dossier ou retrouvez-en un dans Archives.",
      },
      inTreatment: {
        title: "Personne n’est en traitement",
        message: "Les dossiers apparaissent ici tant qu’un cycle est en cours.",
      },
      archived: {
        title: "Aucun dossier archivé",
        message:
          "Archivez un dossier depuis sa fiche pour le conserver tout en allégeant votre liste.",
      },
    },
  },
  firstSync: {
    title: "Téléchargement de vos dossiers",
    progress: "{{received, number}} sur {{total, number}} éléments",
    starting: "Cela n’a lieu qu’une fois par appareil.",
    paused: "Le téléchargement reprendra au retour de la connexion.",
  },
  detail: {
    title: "Dossier",
    call: "Appeler le {{phone}}",
    email: "Écrire à {{email}}",
    callFailed: "L’appel n’a pas été lancé.",
    emailFailed: "Cet appareil n’a pas d’app de messagerie.",
    startSession: "Nouvelle séance",
    customiseReport: "Personnaliser le bilan",
    customiseReportHint: "Choisir les cycles, rubriques et images",
  },
  history: {
    title: "Antécédents",
    empty:
      "Ajoutez pathologies, chirurgies, traumatismes, médicaments et mode de vie.",
    sections: {
      pathologies: "Pathologies",
      surgery: "Chirurgies",
      trauma: "Traumatismes",
      medication: "Médicaments",
      lifestyle: "Mode de vie",
    },
    placeholders: {
      pathologies: "Affections actuelles et passées",
      surgery: "Opérations et leurs dates",
      trauma: "Chutes, fractures et accidents",
      medication: "Médicaments pris et fréquence",
      lifestyle: "Travail, sport, sommeil et habitudes",
    },
  },
  consent: {
    title: "Consentement",
    description: "Désactivez un consentement pour noter son retrait.",
    recordsConsent: {
      name: "Données",
      label: "Consentement au recueil des données",
    },
    photoConsent: { name: "Photos", label: "Consentement aux photos" },
    notRecorded: "Non renseigné",
    given: "Donné le {{date}}",
    withdrawn: "Retiré le {{date}}",
    givenOn: "Donné le",
  },
  form: {
    createTitle: "Nouvelle fiche",
    editTitle: "Modifier la fiche",
    required: "Obligatoire",
    contact: "Coordonnées",
    clinicalNotes: "Précautions et notes",
    precautionsHint: "Affichées en bandeau dans le dossier et à chaque séance.",
  },
  birthDate: {
    placeholders: { day: "JJ", month: "MM", year: "AAAA" },
    errors: {
      incomplete: "Saisissez la date complète, au format {{pattern}}.",
      nonexistent: "Cette date n’existe pas. Vérifiez le jour et le mois.",
      future: "La date de naissance ne peut pas être dans le futur.",
      tooEarly: "Saisissez une année à partir de {{minimumYear}}.",
    },
  },
  duplicate: {
    title: "Ce dossier existe peut-être déjà",
    message:
      "Vérifiez que vous ne créez pas un second dossier pour la même personne.",
    confirm: "Enregistrer quand même",
  },
  draft: {
    title: "Fiche patient non enregistrée",
    message: "L’app s’est fermée avant l’enregistrement de cette fiche.",
    namedMessage:
      "L’app s’est fermée avant l’enregistrement de la fiche «\u00a0{{name}}\u00a0».",
    resume: "Reprendre",
    discard: "Abandonner",
  },
  archive: {
    status: "Archivé",
    banner: "Ce dossier est archivé.",
    bannerAction: "Désarchiver",
    archive: {
      title: "Archiver le dossier",
      hint: "Le déplace dans Archives sans rien effacer",
    },
    unarchive: {
      title: "Désarchiver le dossier",
      hint: "Le remet dans votre liste de patients",
    },
    archived: "{{name}} est maintenant dans Archives.",
    unarchived: "{{name}} est de retour dans votre liste de patients.",
  },
  deletion: {
    action: "Supprimer le dossier",
    title: "Supprimer le dossier «\u00a0{{name}}\u00a0»\u00a0?",
    message:
      "Ses antécédents, cycles, séances et images seront supprimés de tous vos appareils. Cette action est irréversible.",
    archiveInstead: "Archiver plutôt",
    done: "Le dossier «\u00a0{{name}}\u00a0» a été supprimé.",
  },
  deletedRecord: {
    patient: "Ce dossier a été supprimé",
    cycle: "Ce cycle a été supprimé",
    session: "Cette séance a été supprimée",
    message: "La suppression a été faite sur l’un de vos appareils.",
    action: "Retour",
  },
} as const;
