export const review = {
  title: "Changes to review",
  itemCount_one: "{{count, number}} change",
  itemCount_other: "{{count, number}} changes",
  emptyTitle: "Nothing to review",
  emptyMessage:
    "If a change can’t be synced, or two devices disagree, it waits for you here.",
  badge: "Needs review",
  announcement: {
    message_one: "{{count, number}} change needs your review",
    message_other: "{{count, number}} changes need your review",
    action: "Review",
  },
  causes: {
    conflict: {
      title: "Two versions",
      message: "This was changed on two devices. Choose the version to keep.",
    },
    invalid: {
      title: "Not accepted",
      message:
        "The server didn’t accept this change, so it’s only on this device. Correct it, or send it again.",
    },
    outdated: {
      title: "Newer version exists",
      message:
        "Another device saved this record after you. Send your change again, or discard it.",
    },
    deleted: {
      title: "Record deleted",
      message:
        "This belongs to a record that was deleted on another device, so it couldn’t be saved.",
    },
    "invalid-image": {
      title: "Not uploaded",
      message:
        "The server didn’t accept this image, so it’s only on this device.",
    },
    "file-missing": {
      title: "File missing",
      message:
        "This image is no longer on this device, so it can’t be uploaded.",
    },
    "refused-deletion": {
      title: "Not deleted",
      message:
        "You deleted this, but the patient’s records changed on another device in the meantime. Check it before you decide.",
    },
  },
  records: {
    patient: "Patient record",
    deletedPatient: "Deleted patient",
    cycle: "Cycle",
    datedCycle: "Cycle from {{date}}",
    session: "Session",
    datedSession: "Session of {{date}}",
    rebalancing: { pre: "Rebalancing, Pre", post: "Rebalancing, Post" },
    image: "Image",
    conflict: "Choice between two versions",
  },
  fields: {
    unknown: "Other detail",
    photo: "Photo",
    sessionDate: "Date",
    photoFamilies: "Posture families from the photo",
    interviewFamilies: "Posture families from the interview",
    scoliosisEnabled: "Scoliosis overview turned on",
    measuredAngle: "Measured angle",
    plumbLine: "Plumb line",
    archivedItem: "Archived",
    deletedItem: "Deleted",
  },
  values: {
    empty: "(empty)",
    yes: "Yes",
    no: "No",
    pair: "{{label}}: {{value}}",
    pain: "{{nrs, number}} out of 10",
    plumbLine: "{{pixels, number}} px from the left edge",
    listRank: "Number {{rank, number}} in the list",
    unknownItem: "An item that hasn’t synced yet",
    imageUnavailable: "Image unavailable",
    needsUpdate: "Update Aplomb to see this.",
  },
  conflict: {
    currentValue: "Current version",
    discardedValue: "Other version",
    combinedValue: "Both versions",
    save_one: "Keep this version",
    save_other: "Keep these versions",
  },
  actions: {
    correct: "Correct it",
    retry: "Send again",
    shareImage: "Save or share image",
    discard: "Discard",
  },
  discard: {
    "refused-edit": {
      title: "Discard this change?",
      message:
        "What you entered will be lost. To keep any of it, first press and hold the text to copy it.",
      confirm: "Discard change",
    },
    "refused-upload": {
      title: "Discard this image?",
      message: "It was never uploaded, so it can’t be recovered.",
      confirm: "Discard image",
    },
  },
  deletion: {
    keep: "Keep it",
    delete: "Delete anyway",
    title: "Delete it anyway?",
    message:
      "{{patient}} · {{record}}\n\nEverything in it, including the latest changes, will be deleted from all your devices. This can’t be undone.",
  },
  outcomes: {
    retried: "Queued to send again.",
    discarded: "Discarded.",
    kept: "The record was kept.",
    deleted: "The record was deleted.",
    resolved: "Your choice was saved.",
    failed: "That couldn’t be saved on this device.",
    shareFailed: "Couldn’t share the image. It’s still on this device.",
  },
  sync: {
    title: "Sync status",
    syncNow: "Sync now",
    lastSync: "Last sync",
    never: "Not yet",
    unsentEdits: "Unsent edits",
    unsentImages: "Unsent images",
    reviewList: "Changes to review",
    states: {
      synced: {
        title: "Up to date",
        message: "Everything on this device is also on the server.",
      },
      syncing: {
        title: "Syncing",
        message: "You can keep working in the meantime.",
      },
      pending: {
        title: "Waiting to sync",
        message: "Your changes are saved on this device and will be sent soon.",
      },
      offline: {
        title: "Offline",
        message:
          "Your changes are saved on this device. They will sync when you’re back online.",
      },
      failed: {
        title: "Couldn’t sync",
        message:
          "Your changes are saved on this device. Aplomb will keep trying.",
      },
      needsReview: {
        title: "Waiting for your review",
        message: "Some changes need your decision. Everything else has synced.",
      },
    },
  },
} as const;
