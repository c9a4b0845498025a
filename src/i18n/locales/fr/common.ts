export const common = {
  appName: "Aplomb",
  actions: {
    cancel: "Annuler",
    close: "Fermer",
    delete: "Supprimer",
    done: "Terminé",
    edit: "Modifier",
    more: "Autres actions",
    retry: "Réessayer",
    save: "Enregistrer",
    undo: "Annuler",
  },
  tabs: { Patients: "Patients", Activity: "Activité", Settings: "Réglages" },
  dates: { today: "Aujourd’hui", yesterday: "Hier" },
  status: {
    loading: "Chargement",
    saving: "En cours",
    saved: "Enregistré",
    notSaved: "Échec",
    offline: "Hors ligne – synchronisation en attente",
    saveFailed:
      "Impossible d’enregistrer sur cet appareil. Vérifiez son espace libre.",
  },
  fields: {
    characterCount: "{{length, number}} sur {{limit, number}} caractères",
    clearSearch: "Effacer la recherche",
    hidePassword: "Masquer le mot de passe",
    showPassword: "Afficher le mot de passe",
  },
  validation: {
    required: "Remplissez ce champ.",
    chooseOne: "Choisissez au moins une option.",
    tooShort: "Saisissez au moins {{minimum, number}} caractères.",
    tooLong: "Ne dépassez pas {{maximum, number}} caractères.",
    email: "Saisissez une adresse e-mail, par exemple nom@example.com.",
    number: "Saisissez un nombre, par exemple {{example}}.",
    range: "Saisissez une valeur de {{minimum, number}} à {{maximum, number}}.",
    invalid: "Vérifiez cette valeur.",
  },
  discard: {
    title: "Abandonner les modifications\u00a0?",
    message: "Votre saisie n’a pas été enregistrée.",
    confirm: "Abandonner",
    cancel: "Continuer la saisie",
  },
  errors: {
    readTitle: "Impossible d’ouvrir vos dossiers",
    readMessage:
      "Le stockage de cet appareil n’a pas répondu. Rien n’a été supprimé.",
    unexpectedTitle: "Une erreur est survenue",
    unexpectedMessage:
      "Tout ce que vous avez enregistré est toujours sur cet appareil.",
  },
} as const;
