export const privacy = {
  lock: {
    title: "Verrouillage",
    description: "Visage, empreinte ou code",
    prompts: {
      enable: "Activer le verrouillage",
      disable: "Désactiver le verrouillage",
      unlock: "Déverrouiller Aplomb",
    },
    enabled:
      "Aplomb se verrouille désormais à l’ouverture et après une minute d’absence.",
    disabled: "Verrouillage désactivé.",
    unavailable:
      "Impossible d’activer le verrouillage. Définissez d’abord un code ou une empreinte sur cet appareil.",
    passwordTitle: "Désactiver avec votre mot de passe",
    passwordMessage:
      "Cet appareil n’a pas pu confirmer votre identité. Saisissez votre mot de passe Aplomb.",
    turnOff: "Désactiver le verrouillage",
  },
  offer: {
    title: "Protégez vos dossiers",
    message: "Verrouillez par visage, empreinte ou code.",
    accept: "Activer",
    decline: "Plus tard",
  },
  locked: {
    title: "Aplomb est verrouillé",
    message: "Déverrouillez avec votre visage, votre empreinte ou votre code.",
    unlock: "Déverrouiller",
    failed:
      "Impossible de confirmer votre identité. Réessayez ou utilisez votre mot de passe.",
    usePassword: "Utiliser le mot de passe",
    signInTitle: "Vous reconnecter\u00a0?",
    signInMessage:
      "Il vous faudra votre mot de passe et un accès à Internet. Vos dossiers et vos modifications non envoyées restent sur cet appareil.",
    signInConfirm: "Se reconnecter",
  },
  export: {
    title: "Exporter mes données",
    summary: "Tous les dossiers et images",
    message:
      "Un seul fichier ZIP, sans mot de passe. Il contient des données de santé\u00a0: choisissez sa destination avec soin.",
    contents: {
      spreadsheets: "Patients et résultats des séances, pour Excel",
      records: "Tous les dossiers complets, au format JSON",
      images: "Toutes les photos et images",
    },
    start: "Exporter",
    syncing: "Envoi de vos dernières modifications…",
    downloading: "Téléchargement de vos données…",
    offline:
      "Vous êtes hors ligne. Connectez-vous à Internet pour exporter vos données.",
    failed:
      "Le téléchargement s’est interrompu. Vérifiez votre connexion et l’espace libre de cet appareil.",
    incomplete:
      "Le fichier est prêt. Il ne contient pas ce qui n’est pas parvenu au serveur\u00a0:",
    shareFailed: "Le fichier est prêt, mais le partage ne s’est pas ouvert.",
    share: "Partager le fichier",
  },
} as const;
