export const measurement = {
  title: "Medir",
  grid: "Rejilla",
  loupe: "Vista ampliada del punto seleccionado",
  reading: "Ángulo: {{angle}}",
  tools: {
    angle: {
      name: "Ángulo",
      hint: "Arrastra A, B y C. El ángulo se mide en B.",
      remove: "Quitar ángulo",
      removed: "Ángulo quitado de esta imagen.",
    },
    plumbLine: {
      name: "Plomada",
      hint: "Lleva el aro a tu punto de referencia.",
      remove: "Quitar plomada",
      removed: "Plomada quitada de esta imagen.",
    },
  },
  selectedMarker: "Punto que se mueve",
  markerPosition: "{{marker}}, {{x}} desde la izquierda, {{y}} desde arriba",
  markers: {
    start: "Punto A",
    vertex: "Punto B",
    end: "Punto C",
    plumbLine: "Plomada",
  },
  markerLetters: { start: "A", vertex: "B", end: "C" },
  nudge: {
    left: "Mover a la izquierda",
    up: "Mover hacia arriba",
    down: "Mover hacia abajo",
    right: "Mover a la derecha",
    step: "{{step, number}} px",
    stepLabel: "Paso: {{step, number}} px",
  },
  phases: {
    pre: {
      use: "Usar en Pre",
      used: "Ángulo Pre",
      saved: "Ángulo de compensación Pre fijado en {{angle}}.",
      replaced:
        "Ángulo de compensación Pre cambiado de {{previousAngle}} a {{angle}}.",
    },
    post: {
      use: "Usar en Post",
      used: "Ángulo Post",
      saved: "Ángulo de compensación Post fijado en {{angle}}.",
      replaced:
        "Ángulo de compensación Post cambiado de {{previousAngle}} a {{angle}}.",
    },
  },
  comparison: {
    title: "Antes y después",
    hint: "Toca una foto para mover su plomada.",
    before: { title: "Antes", choice: "Foto de antes" },
    after: { title: "Después", choice: "Foto de después" },
    options: {
      label: "Visualización",
      hasLines: "Líneas",
      hasGrid: "Rejilla",
      isCropped: "Zoom",
    },
    empty: {
      title: "Hacen falta dos imágenes",
      message: "Añade otra imagen a esta ficha para verlas una junto a otra.",
      action: "Volver",
    },
  },
} as const;
