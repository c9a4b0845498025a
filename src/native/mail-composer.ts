import { Platform } from "react-native";
import Share, { Social, type ShareOptions } from "react-native-share";

import type {
  MailComposer,
  MailDraft,
} from "../core/services/document-services";
import { getFileName } from "./file-paths";
import { hasErrorCode } from "./native-error";
import { buildFileOptions } from "./share-sheet";

type ComposeResult = ReturnType<MailComposer["composeMail"]>;

// Also listed under <queries> in AndroidManifest.xml.
const GMAIL_PACKAGE = "com.google.android.gm";
const IOS_NO_MAIL_ACCOUNT_CODE = "com.rnshare";

function buildMailOptions(draft: MailDraft): ShareOptions {
  return {
    ...buildFileOptions(draft.attachment),
    email: draft.recipient,
    subject: draft.subject,
    // Without this key the iOS promise never settles.
    message: draft.body,
  };
}

async function composeMailOnIos(draft: MailDraft): ComposeResult {
  const fileName = getFileName(draft.attachment.location.path);
  try {
    // The result has `success: false` even when the composer opened.
    await Share.shareSingle({
      ...buildMailOptions(draft),
      social: Social.Email,
      // The library appends the extension.
      filename: fileName.replace(/\.[^.]+$/, ""),
    });
    return "opened";
  } catch (error) {
    if (hasErrorCode(error, IOS_NO_MAIL_ACCOUNT_CODE)) return "no-mail-account";
    throw error;
  }
}

/** Resolves with whether Gmail opened. On Android, `Social.Email` targets no other app. */
async function openGmail(options: ShareOptions): Promise<boolean> {
  const { isInstalled } = await Share.isPackageInstalled(GMAIL_PACKAGE);
  if (!isInstalled) return false;
  try {
    await Share.shareSingle({ ...options, social: Social.Email });
    return true;
  } catch {
    // A disabled Gmail counts as installed, and rejects without a specific code.
    return false;
  }
}

async function composeMailOnAndroid(draft: MailDraft): ComposeResult {
  const options = buildMailOptions(draft);
  if (!(await openGmail(options))) {
    // The chooser passes the recipient, subject and body to the selected app.
    await Share.open({ ...options, failOnCancel: false });
  }
  return "opened";
}

export function createMailComposer(): MailComposer {
  return {
    composeMail:
      Platform.OS === "ios" ? composeMailOnIos : composeMailOnAndroid,
  };
}
