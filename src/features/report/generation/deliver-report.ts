import type { MailDraft } from "../../../core/services/document-services";
import type { Services } from "../../../core/services/services";

export type DeliveryChannel = "mail" | "share";

export type DeliveryFailure = "no-mail-account" | `${DeliveryChannel}-failed`;

/** "opened" does not mean sent: the platforms do not report what the user did next. */
export async function deliverReport(
  draft: MailDraft,
  channel: DeliveryChannel,
  { mailComposer, shareSheet }: Pick<Services, "mailComposer" | "shareSheet">,
): Promise<"opened" | DeliveryFailure> {
  try {
    if (channel === "mail") return await mailComposer.composeMail(draft);
    await shareSheet.shareFile(draft.attachment);
    return "opened";
  } catch {
    // The prompt for this result offers the share sheet.
    return `${channel}-failed`;
  }
}
