export const measurement = {
  title: "Mesurer",
  grid: "Grille",
  loupe: "Vue agrandie du point sélectionné",
  reading: "Angle\u00a0: {{angle}}",
  tools: {
    angle: {
      name: "Angle",
      hint: "Déplacez A, B et C. L’angle est mesuré en B.",
      remove: "Retirer l’angle",
      removed: "Angle retiré de cette image.",
    },
    plumbLine: {
      name: "Fil à plomb",
      hint: "Placez l’anneau sur votre point de repère.",
      remove: "Retirer le fil à plomb",
      removed: "Fil à plomb retiré de cette image.",
    },
  },
  selectedMarker: "Point à déplacer",
  markerPosition: "{{marker}}, à {{x}} de la gauche, à {{y}} du haut",
  markers: {
    start: "Point A",
    vertex: "Point B",
    end: "Point C",
    plumbLine: "Fil à plomb",
  },
  markerLetters: { start: "A", vertex: "B", end: "C" },
  nudge: {
    left: "Déplacer vers la gauche",
    up: "Déplacer vers le haut",
    down: "Déplacer vers le bas",
    right: "Déplacer vers la droite",
    step: "{{step, number}} px",
    stepLabel: "Pas\u00a0: {{step, number}} px",
  },
  phases: {
    pre: {
      use: "Noter en Pré",
      used: "Angle Pré",
      saved: "Angle de compensation Pré fixé à {{angle}}.",
      replaced:
        "Angle de compensation Pré passé de {{previousAngle}} à {{angle}}.",
    },
    post: {
      use: "Noter en Post",
      used: "Angle Post",
      saved: "Angle de compensation Post fixé à {{angle}}.",
      replaced:
        "Angle de compensation Post passé de {{previousAngle}} à {{angle}}.",
    },
  },
  comparison: {
    title: "Avant et après",
    hint: "Touchez une photo pour déplacer son fil à plomb.",
    before: { title: "Avant", choice: "Photo avant" },
    after: { title: "Après", choice: "Photo après" },
    options: {
      label: "Affichage",
      hasLines: "Lignes",
      hasGrid: "Grille",
      isCropped: "Zoom",
    },
    empty: {
      title: "Il faut deux images",
      message:
        "Ajoutez une autre image à ce dossier pour les voir côte à côte.",
      action: "Retour",
    },
  },
} as const;
