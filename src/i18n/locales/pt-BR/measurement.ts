export const measurement = {
  title: "Medir",
  grid: "Grade",
  loupe: "Vista ampliada do ponto selecionado",
  reading: "Ângulo: {{angle}}",
  tools: {
    angle: {
      name: "Ângulo",
      hint: "Arraste A, B e C. O ângulo é medido em B.",
      remove: "Remover ângulo",
      removed: "Ângulo removido desta imagem.",
    },
    plumbLine: {
      name: "Fio de prumo",
      hint: "Leve o anel até o ponto de referência.",
      remove: "Remover fio de prumo",
      removed: "Fio de prumo removido desta imagem.",
    },
  },
  selectedMarker: "Ponto a mover",
  markerPosition: "{{marker}}, a {{x}} da esquerda, a {{y}} do topo",
  markers: {
    start: "Ponto A",
    vertex: "Ponto B",
    end: "Ponto C",
    plumbLine: "Fio de prumo",
  },
  markerLetters: { start: "A", vertex: "B", end: "C" },
  nudge: {
    left: "Mover para a esquerda",
    up: "Mover para cima",
    down: "Mover para baixo",
    right: "Mover para a direita",
    step: "{{step, number}} px",
    stepLabel: "Passo: {{step, number}} px",
  },
  phases: {
    pre: {
      use: "Usar no Pré",
      used: "Ângulo Pré",
      saved: "Ângulo de compensação Pré definido em {{angle}}.",
      replaced:
        "Ângulo de compensação Pré alterado de {{previousAngle}} para {{angle}}.",
    },
    post: {
      use: "Usar no Pós",
      used: "Ângulo Pós",
      saved: "Ângulo de compensação Pós definido em {{angle}}.",
      replaced:
        "Ângulo de compensação Pós alterado de {{previousAngle}} para {{angle}}.",
    },
  },
  comparison: {
    title: "Antes e depois",
    hint: "Toque em uma foto para mover o fio de prumo.",
    before: { title: "Antes", choice: "Foto de antes" },
    after: { title: "Depois", choice: "Foto de depois" },
    options: {
      label: "Exibição",
      hasLines: "Linhas",
      hasGrid: "Grade",
      isCropped: "Zoom",
    },
    empty: {
      title: "São necessárias duas imagens",
      message:
        "Adicione outra imagem a este prontuário para vê-las lado a lado.",
      action: "Voltar",
    },
  },
} as const;
