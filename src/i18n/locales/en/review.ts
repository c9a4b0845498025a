export const review = {
  badge: "Needs review",
  announcement: {
    message_one: "{{count, number}} change needs your review",
    message_other: "{{count, number}} changes need your review",
    action: "Review",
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
