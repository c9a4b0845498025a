export const images = {
  title: "Images",
  galleryTitles: {
    patient: "Images",
    cycle: "Cycle images",
    session: "Session images",
  },
  add: "Add image",
  seeAll: "See all {{total, number}}",
  imageCount_one: "{{count, number}} image",
  imageCount_other: "{{count, number}} images",
  datedImage: "Image of {{date}}",
  empty: {
    title: "No images yet",
    patient: "Add an X-ray or a photo. Images from sessions also appear here.",
    cycle: "Images that you add to this cycle’s sessions appear here.",
    session: "Photograph the posture before and after the treatment.",
  },
  views: {
    front: "Front",
    back: "Back",
    left: "Left side",
    right: "Right side",
  },
  phases: {
    pre: "Pre",
    post: "Post",
  },
  file: {
    loading: "Downloading",
    unavailable: "Not on this device yet",
  },
  upload: {
    pending: "Waiting to upload",
    failed: "Upload failed",
  },
  consent: {
    missing: "Consent to photos isn’t recorded on the patient card.",
    withdrawn: "Consent to photos was withdrawn on {{date}}.",
  },
  sources: {
    camera: "Take photo",
    gallery: "Choose from gallery",
  },
  pickerFailed: {
    camera: "The camera didn’t return a photo. Try again.",
    gallery: "The gallery didn’t return any photos. Try again.",
  },
  permission: {
    camera: {
      title: "Allow access to the camera",
      message:
        "Aplomb needs the camera to photograph your patients. Turn on camera access in this device’s settings. Everything else works without it.",
    },
    gallery: {
      title: "Allow access to your photos",
      message:
        "Aplomb needs your permission to add images from the gallery. Turn on photo access in this device’s settings. Everything else works without it.",
    },
    openSettings: "Open settings",
    dismiss: "Not now",
  },
  import: {
    progress: "Adding image {{position, number}} of {{total, number}}",
    allAdded_one: "Image added.",
    allAdded_other: "{{count, number}} images added.",
    noneAdded_one: "The image wasn’t added",
    noneAdded_other: "{{count, number}} images weren’t added",
    someAdded_one: "{{count, number}} of {{total, number}} images wasn’t added",
    someAdded_other:
      "{{count, number}} of {{total, number}} images weren’t added",
    failed_one:
      "{{count, number}} image couldn’t be saved. Its file may be damaged, or this device may be out of space.",
    failed_other:
      "{{count, number}} images couldn’t be saved. Their files may be damaged, or this device may be out of space.",
    unavailable_one:
      "{{count, number}} image didn’t download from your cloud library. Connect to the internet and choose it again.",
    unavailable_other:
      "{{count, number}} images didn’t download from your cloud library. Connect to the internet and choose them again.",
    dismiss: "OK",
  },
  photo: {
    label: "Photo of {{name}}",
    preview: "New photo",
    add: "Add photo",
    replace: "Replace photo",
    remove: "Remove photo",
    removeShort: "Remove",
    unavailable:
      "That photo didn’t download from your cloud library. Connect to the internet and choose it again.",
    corrupt: "That file can’t be opened. Choose another photo.",
    failed:
      "The photo wasn’t saved. Its file may be damaged, or this device may be out of space.",
  },
  viewer: {
    position: "{{position, number}} of {{total, number}}",
    previous: "Previous image",
    next: "Next image",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    tags: "Tags",
    measure: "Measure",
    compare: "Compare",
  },
  tags: {
    title: "Tag this image",
    view: "View",
    phase: "Phase",
    none: "None",
  },
  deletion: {
    title: "Delete this image?",
    message:
      "The image of {{date}} and anything measured on it will be removed from all your devices. This can’t be undone.",
    confirm: "Delete image",
    done: "Image deleted.",
  },
  deleted: {
    title: "This image was deleted",
    message: "It was removed on another device.",
    action: "Go back",
  },
} as const;
