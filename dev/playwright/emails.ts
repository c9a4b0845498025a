import { expect } from "@playwright/test";

import { PREVIEW_ROUTES } from "../preview/routes";
import type { ReceivedEmail } from "../runner/mail-sink";
import { getPreviewUrl } from "./preview-url";

async function fetchLatestText(recipient: string): Promise<string> {
  const response = await fetch(getPreviewUrl(PREVIEW_ROUTES.emails));
  const emails: ReceivedEmail[] = await response.json();
  return emails.findLast((email) => email.recipient === recipient)?.text ?? "";
}

/** Returns the text of the latest email that the server sent to `recipient`. */
export async function waitForEmailText(recipient: string): Promise<string> {
  await expect.poll(() => fetchLatestText(recipient)).not.toBe("");
  return fetchLatestText(recipient);
}
