export const account = {
  profile: {
    title: "Your profile",
    emptyName: "Add your name",
    emptyDetails: "Shown on your reports",
    identity: "Therapist",
    description: "These details head every report. All are optional.",
    contact: "Contact",
    fields: {
      name: "Name",
      practiceName: "Practice",
      registrationNumber: "Registration number",
      phone: "Phone",
      email: "Email",
      address: "Address",
    },
    emailHint: "Printed on reports. It doesn’t change how you sign in.",
    saved: "Profile saved.",
  },
  changePassword: {
    title: "Change password",
    heading: "Choose a new password",
    message:
      "Your other devices will ask you to sign in again. They keep their records.",
    submit: "Change password",
    changed: "Password changed.",
  },
  unsent: {
    editCount_one: "{{count, number}} unsent edit",
    editCount_other: "{{count, number}} unsent edits",
    imageCount_one: "{{count, number}} unsent image",
    imageCount_other: "{{count, number}} unsent images",
    draftCount_one: "{{count, number}} unsaved patient card",
    draftCount_other: "{{count, number}} unsaved patient cards",
    refusalCount_one: "{{count, number}} change to review",
    refusalCount_other: "{{count, number}} changes to review",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your records stay in your account. They are removed from this device, and come back when you sign in.",
    unsentTitle: "Sign out and lose changes?",
    unsentMessage:
      "These are only on this device. Signing out erases them for good.",
    openSyncStatus: "See sync status",
    acceptLoss: "I don’t need these changes",
    confirmLoss: "Erase and sign out",
    failed: "Couldn’t clear this device. You are still signed in.",
  },
  deletion: {
    title: "Delete account",
    heading: "What will be deleted",
    description: "For good, from the server and from this device.",
    removed: {
      records: "Every patient, with their history, cycles and sessions",
      images: "Every photo and image",
      account: "Your lists, your profile and your sign-in",
    },
    preparation: "Before you go",
    otherDevices:
      "Sign out on your other devices first, to erase their copies.",
    passwordHint: "Enter your password to confirm that it’s you.",
    submit: "Delete my account",
    confirmTitle: "Delete this account?",
    confirmMessage:
      "{{email}} and all its records will be deleted. This can’t be undone.",
    confirm: "Delete everything",
  },
} as const;
