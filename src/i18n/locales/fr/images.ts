export const images = {
  title: "Images",
  galleryTitles: {
    patient: "Images",
    cycle: "Images du cycle",
    session: "Images de la séance",
  },
  add: "Ajouter une image",
  seeAll: "Tout voir ({{total, number}})",
  imageCount_one: "{{count, number}} image",
  imageCount_many: "{{count, number}} d’images",
  imageCount_other: "{{count, number}} images",
  datedImage: "Image du {{date}}",
  empty: {
    title: "Pas encore d’image",
    patient:
      "Ajoutez une radio ou une photo. Les images des séances apparaissent aussi ici.",
    cycle: "Les images ajoutées aux séances de ce cycle apparaissent ici.",
    session: "Photographiez la posture avant et après le traitement.",
  },
  views: {
    front: "Face",
    back: "Dos",
    left: "Profil gauche",
    right: "Profil droit",
  },
  phases: { pre: "Pré", post: "Post" },
  file: { loading: "Chargement", unavailable: "Pas encore sur cet appareil" },
  upload: { pending: "En attente d’envoi", failed: "Échec de l’envoi" },
  consent: {
    missing: "Le consentement aux photos n’est pas renseigné sur la fiche.",
    withdrawn: "Le consentement aux photos a été retiré le {{date}}.",
  },
  sources: { camera: "Prendre une photo", gallery: "Choisir dans la galerie" },
  pickerFailed: {
    camera: "Aucune photo reçue de l’appareil photo. Réessayez.",
    gallery: "Aucune photo reçue de la galerie. Réessayez.",
  },
  permission: {
    camera: {
      title: "Autorisez l’accès à l’appareil photo",
      message:
        "Aplomb a besoin de l’appareil photo pour photographier vos patients. Autorisez-en l’accès dans les réglages du système. Tout le reste fonctionne sans cet accès.",
    },
    gallery: {
      title: "Autorisez l’accès à vos photos",
      message:
        "Aplomb a besoin de votre accord pour ajouter des images de la galerie. Autorisez l’accès aux photos dans les réglages du système. Tout le reste fonctionne sans cet accès.",
    },
    openSettings: "Ouvrir les réglages",
    dismiss: "Plus tard",
  },
  import: {
    progress: "Ajout de l’image {{position, number}} sur {{total, number}}",
    allAdded_one: "Image ajoutée.",
    allAdded_many: "{{count, number}} d’images ajoutées.",
    allAdded_other: "{{count, number}} images ajoutées.",
    noneAdded_one: "L’image n’a pas été ajoutée",
    noneAdded_many: "{{count, number}} d’images n’ont pas été ajoutées",
    noneAdded_other: "{{count, number}} images n’ont pas été ajoutées",
    someAdded_one:
      "{{count, number}} image sur {{total, number}} n’a pas été ajoutée",
    someAdded_many:
      "{{count, number}} d’images sur {{total, number}} n’ont pas été ajoutées",
    someAdded_other:
      "{{count, number}} images sur {{total, number}} n’ont pas été ajoutées",
    failed_one:
      "{{count, number}} image n’a pas pu être enregistrée. Son fichier est peut-être endommagé, ou l’appareil manque d’espace.",
    failed_many:
      "{{count, number}} d’images n’ont pas pu être enregistrées. Leurs fichiers sont peut-être endommagés, ou l’appareil manque d’espace.",
    failed_other:
      "{{count, number}} images n’ont pas pu être enregistrées. Leurs fichiers sont peut-être endommagés, ou l’appareil manque d’espace.",
    unavailable_one:
      "{{count, number}} image n’a pas été téléchargée depuis votre photothèque en ligne. Connectez-vous à Internet et choisissez-la à nouveau.",
    unavailable_many:
      "{{count, number}} d’images n’ont pas été téléchargées depuis votre photothèque en ligne. Connectez-vous à Internet et choisissez-les à nouveau.",
    unavailable_other:
      "{{count, number}} images n’ont pas été téléchargées depuis votre photothèque en ligne. Connectez-vous à Internet et choisissez-les à nouveau.",
    dismiss: "OK",
  },
  photo: {
    label: "Photo\u00a0: {{name}}",
    preview: "Nouvelle photo",
    add: "Ajouter une photo",
    replace: "Changer de photo",
    remove: "Retirer la photo",
    removeShort: "Retirer",
    unavailable:
      "Cette photo n’a pas été téléchargée depuis votre photothèque en ligne. Connectez-vous à Internet et choisissez-la à nouveau.",
    corrupt: "Impossible d’ouvrir ce fichier. Choisissez une autre photo.",
    failed:
      "La photo n’a pas été enregistrée. Son fichier est peut-être endommagé, ou l’appareil manque d’espace.",
  },
  viewer: {
    position: "{{position, number}} sur {{total, number}}",
    previous: "Image précédente",
    next: "Image suivante",
    zoomIn: "Agrandir",
    zoomOut: "Réduire",
    tags: "Étiquettes",
    measure: "Mesurer",
    compare: "Comparer",
  },
  tags: {
    title: "Étiqueter cette image",
    view: "Vue",
    phase: "Phase",
    none: "Aucune",
  },
  deletion: {
    title: "Supprimer cette image\u00a0?",
    message:
      "L’image du {{date}} et ses mesures seront supprimées de tous vos appareils. Cette action est irréversible.",
    confirm: "Supprimer l’image",
    done: "Image supprimée.",
  },
  deleted: {
    title: "Cette image a été supprimée",
    message: "Elle a été retirée sur un autre appareil.",
    action: "Retour",
  },
} as const;
