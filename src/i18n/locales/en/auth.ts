export const auth = {
  tagline: "Postural re-education records, session by session.",
  fields: {
    email: "Email",
    password: "Password",
    currentPassword: "Current password",
    newPassword: "New password",
    passwordHint: "At least {{minimum, number}} characters",
    code: "8-digit code",
    codeFormat: "Enter the 8 digits from the email.",
  },
  signIn: {
    title: "Sign in",
    submit: "Sign in",
    forgotPassword: "Forgot password?",
    newHere: "New here?",
    recordsKept:
      "Please sign in again. Your records and unsent changes are kept on this device.",
  },
  removal: {
    action: "Remove",
    title: "Remove these records?",
    message:
      "The records of {{email}} will be removed from this device. Changes that were never sent will be lost.",
    confirm: "Remove records",
    failed: "Couldn’t remove the records. Try again.",
  },
  register: {
    title: "Create an account",
    heading: "Welcome to Aplomb",
    message:
      "One account keeps the same records on your phone and your tablet.",
    submit: "Create account",
  },
  reset: {
    title: "Reset password",
    requestHeading: "Get a code by email",
    requestMessage:
      "Enter your account’s address. We’ll send you a code to choose a new password.",
    sendCode: "Send code",
    haveCode: "I already have a code",
    confirmHeading: "Check your email",
    confirmMessage:
      "If {{email}} has an account, its code is on the way. It works for 30 minutes.",
    resend: "Send a new code",
    resent: "New code sent. Use the latest email.",
    submit: "Save and sign in",
  },
  refusals: {
    "wrong-credentials": "The email or the password is wrong.",
    "email-taken": "This email already has an account. Sign in instead.",
    "invalid-code":
      "This code is wrong or has expired. Check it, or ask for a new one.",
    "wrong-password": "This isn’t your current password.",
  },
  failures: {
    unreachable: "Can't reach server",
    "rate-limited": "Too many attempts. Try again in 15 minutes.",
    "reset-rate-limited":
      "Too many codes requested. Use the latest one, or try again in an hour.",
    "email-unavailable":
      "The server can’t send email. Try later, or tell the person who runs it.",
    "invalid-input":
      "The server didn’t accept these details. Check them and try again.",
    "storage-failed": "Couldn’t save on this device. Check its free space.",
  },
} as const;
