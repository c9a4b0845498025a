export const measurement = {
  title: "Measure",
  grid: "Grid",
  loupe: "Magnified view of the selected point",
  reading: "Angle: {{angle}}",
  tools: {
    angle: {
      name: "Angle",
      hint: "Drag A, B and C. The angle is measured at B.",
      remove: "Remove angle",
      removed: "Angle removed from this image.",
    },
    plumbLine: {
      name: "Plumb line",
      hint: "Move the ring onto your reference point.",
      remove: "Remove plumb line",
      removed: "Plumb line removed from this image.",
    },
  },
  selectedMarker: "Point to move",
  markerPosition: "{{marker}}, {{x}} from the left, {{y}} from the top",
  markers: {
    start: "Point A",
    vertex: "Point B",
    end: "Point C",
    plumbLine: "Plumb line",
  },
  markerLetters: {
    start: "A",
    vertex: "B",
    end: "C",
  },
  nudge: {
    left: "Move left",
    up: "Move up",
    down: "Move down",
    right: "Move right",
    step: "{{step, number}} px",
    stepLabel: "Step size: {{step, number}} px",
  },
  phases: {
    pre: {
      use: "Use as Pre",
      used: "Pre angle",
      saved: "Pre compensation angle set to {{angle}}.",
      replaced:
        "Pre compensation angle changed from {{previousAngle}} to {{angle}}.",
    },
    post: {
      use: "Use as Post",
      used: "Post angle",
      saved: "Post compensation angle set to {{angle}}.",
      replaced:
        "Post compensation angle changed from {{previousAngle}} to {{angle}}.",
    },
  },
  comparison: {
    title: "Before and after",
    hint: "Tap a photo to move its plumb line.",
    before: { title: "Before", choice: "Before photo" },
    after: { title: "After", choice: "After photo" },
    options: {
      label: "Display",
      hasLines: "Lines",
      hasGrid: "Grid",
      isCropped: "Enlarge",
    },
    empty: {
      title: "Two images are needed",
      message: "Add another image of this patient to see them side by side.",
      action: "Go back",
    },
  },
} as const;
