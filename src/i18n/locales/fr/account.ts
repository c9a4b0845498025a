export const account = {
  profile: {
    title: "Votre profil",
    emptyName: "Ajoutez votre nom",
    emptyDetails: "Figure sur vos bilans",
    identity: "Kinésithérapeute",
    description:
      "Ces informations figurent en tête de chaque bilan. Toutes sont facultatives.",
    contact: "Coordonnées",
    fields: {
      name: "Nom",
      practiceName: "Cabinet",
      registrationNumber: "Numéro professionnel",
      phone: "Téléphone",
      email: "E-mail",
      address: "Adresse",
    },
    emailHint:
      "Figure sur les bilans. Votre e-mail de connexion ne change pas.",
    saved: "Profil enregistré.",
  },
  changePassword: {
    title: "Mot de passe",
    heading: "Choisissez un nouveau mot de passe",
    message:
      "Vos autres appareils vous demanderont de vous reconnecter. Ils conservent leurs dossiers.",
    submit: "Changer le mot de passe",
    changed: "Mot de passe modifié.",
  },
  unsent: {
    editCount_one: "{{count, number}} modification non envoyée",
    editCount_many: "{{count, number}} de modifications non envoyées",
    editCount_other: "{{count, number}} modifications non envoyées",
    imageCount_one: "{{count, number}} image non envoyée",
    imageCount_many: "{{count, number}} d’images non envoyées",
    imageCount_other: "{{count, number}} images non envoyées",
    draftCount_one: "{{count, number}} fiche patient non enregistrée",
    draftCount_many: "{{count, number}} de fiches patient non enregistrées",
    draftCount_other: "{{count, number}} fiches patient non enregistrées",
    refusalCount_one: "{{count, number}} modification à vérifier",
    refusalCount_many: "{{count, number}} de modifications à vérifier",
    refusalCount_other: "{{count, number}} modifications à vérifier",
  },
  signOut: {
    action: "Se déconnecter",
    title: "Vous déconnecter\u00a0?",
    message:
      "Vos dossiers restent dans votre compte. Ils sont retirés de cet appareil et reviennent à votre prochaine connexion.",
    unsentTitle: "Vous déconnecter et perdre les modifications\u00a0?",
    unsentMessage:
      "Ces éléments ne sont que sur cet appareil. La déconnexion les efface définitivement.",
    openSyncStatus: "Voir la synchronisation",
    acceptLoss: "Je n’ai pas besoin de ces modifications",
    confirmLoss: "Effacer et se déconnecter",
    failed:
      "Impossible d’effacer les données de cet appareil. Votre compte reste connecté.",
  },
  deletion: {
    title: "Supprimer le compte",
    heading: "Ce qui sera supprimé",
    description: "Définitivement, du serveur et de cet appareil.",
    removed: {
      records: "Chaque dossier, avec ses antécédents, cycles et séances",
      images: "Toutes les photos et images",
      account: "Vos listes, votre profil et vos identifiants",
    },
    preparation: "Avant de continuer",
    otherDevices:
      "Déconnectez d’abord vos autres appareils, pour effacer leurs copies.",
    passwordHint: "Saisissez votre mot de passe pour confirmer votre identité.",
    submit: "Supprimer mon compte",
    confirmTitle: "Supprimer ce compte\u00a0?",
    confirmMessage:
      "Le compte {{email}} et tous ses dossiers seront supprimés. Cette action est irréversible.",
    confirm: "Tout supprimer",
  },
} as const;
