export const privacy = {
  lock: {
    title: "App lock",
    description: "Face, fingerprint or passcode",
    prompts: {
      enable: "Turn on the app lock",
      disable: "Turn off the app lock",
      unlock: "Unlock Aplomb",
    },
    enabled: "Aplomb now locks when it opens, and after a minute away.",
    disabled: "App lock turned off.",
    unavailable:
      "Couldn’t turn on the app lock. Set a passcode or fingerprint on this device first.",
    passwordTitle: "Turn off with your password",
    passwordMessage:
      "This device couldn’t confirm that it’s you. Enter your Aplomb password instead.",
    turnOff: "Turn off app lock",
  },
  offer: {
    title: "Protect your patients’ records",
    message: "Lock with face, fingerprint or passcode.",
    accept: "Turn on lock",
    decline: "Not now",
  },
  locked: {
    title: "Aplomb is locked",
    message: "Unlock with your face, fingerprint or passcode.",
    unlock: "Unlock",
    failed: "Couldn’t confirm that it’s you. Try again, or use your password.",
    usePassword: "Sign in with password",
    signInTitle: "Sign in again?",
    signInMessage:
      "You’ll need your password and a connection. Your records and unsent changes stay on this device.",
    signInConfirm: "Go to sign-in",
  },
  export: {
    title: "Export my data",
    summary: "All records and images",
    message:
      "One ZIP file, with no password. It holds health data, so choose where it goes with care.",
    contents: {
      spreadsheets: "Patients and session results, for Excel",
      records: "Every record in full, as JSON",
      images: "Every photo and image",
    },
    start: "Export",
    syncing: "Sending your latest changes…",
    downloading: "Downloading your data…",
    offline: "You’re offline. Connect to export your data.",
    failed:
      "The download stopped. Check your connection and this device’s free space.",
    incomplete:
      "The file is ready. It leaves out what hasn’t reached the server:",
    shareFailed: "The file is ready, but sharing didn’t open.",
    share: "Share file",
  },
} as const;
