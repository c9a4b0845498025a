export const auth = {
  tagline: "Vos dossiers de rééducation posturale, séance après séance.",
  fields: {
    email: "E-mail",
    password: "Mot de passe",
    currentPassword: "Mot de passe actuel",
    newPassword: "Nouveau mot de passe",
    passwordHint: "Au moins {{minimum, number}} caractères",
    code: "Code à 8 chiffres",
    codeFormat: "Saisissez les 8 chiffres reçus par e-mail.",
  },
  signIn: {
    title: "Connexion",
    submit: "Se connecter",
    forgotPassword: "Mot de passe oublié\u00a0?",
    newHere: "Première visite\u00a0?",
    recordsKept:
      "Veuillez vous reconnecter. Vos dossiers et vos modifications non envoyées restent sur cet appareil.",
  },
  removal: {
    action: "Effacer",
    title: "Effacer ces dossiers\u00a0?",
    message:
      "Les dossiers de {{email}} seront effacés de cet appareil. Les modifications jamais envoyées seront perdues.",
    confirm: "Effacer les dossiers",
    failed: "Impossible d’effacer les dossiers. Réessayez.",
  },
  register: {
    title: "Créer un compte",
    heading: "Bienvenue dans Aplomb",
    message:
      "Un seul compte pour retrouver vos dossiers sur votre téléphone et votre tablette.",
    submit: "Créer le compte",
  },
  reset: {
    title: "Mot de passe oublié",
    requestHeading: "Recevez un code par e-mail",
    requestMessage:
      "Saisissez l’e-mail de votre compte. Nous vous enverrons un code pour choisir un nouveau mot de passe.",
    sendCode: "Envoyer le code",
    haveCode: "J’ai déjà un code",
    confirmHeading: "Consultez vos e-mails",
    confirmMessage:
      "Si un compte existe pour {{email}}, le code est en route. Il est valable 30\u00a0minutes.",
    resend: "Envoyer un nouveau code",
    resent: "Nouveau code envoyé. Utilisez le dernier e-mail reçu.",
    submit: "Valider et se connecter",
  },
  refusals: {
    "wrong-credentials": "L’e-mail ou le mot de passe est incorrect.",
    "email-taken": "Un compte existe déjà pour cet e-mail. Connectez-vous.",
    "invalid-code":
      "Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.",
    "wrong-password": "Ce n’est pas votre mot de passe actuel.",
  },
  failures: {
    unreachable: "Serveur injoignable",
    "rate-limited": "Trop de tentatives. Réessayez dans 15\u00a0minutes.",
    "reset-rate-limited":
      "Trop de codes demandés. Utilisez le dernier ou réessayez dans une heure.",
    "email-unavailable":
      "Le serveur ne peut pas envoyer d’e-mail. Réessayez plus tard ou prévenez la personne qui le gère.",
    "invalid-input":
      "Le serveur a refusé ces informations. Vérifiez-les et réessayez.",
    "storage-failed":
      "Impossible d’enregistrer sur cet appareil. Vérifiez son espace libre.",
  },
} as const;
