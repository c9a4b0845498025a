import type { ReactElement } from "react";

import type {
  MailComposer,
  SharedFile,
  ShareSheet,
} from "../../../src/core/services/document-services";
import { hasCondition, throwOnCondition } from "../device-conditions";
import { showSystemDialog } from "../system-dialog";
import type { BlobStore } from "./blob-store";

async function createDownloadLink(
  blobStore: BlobStore,
  { location, mimeType }: SharedFile,
): Promise<ReactElement> {
  const blob = await blobStore.readBlob(location);
  // The link holds a copy, because the app may delete the file while the dialog is open.
  const copy = new Blob([await blob.arrayBuffer()], { type: mimeType });
  const fileName = location.path.replace(/.*\//, "");
  return (
    <a href={URL.createObjectURL(copy)} download={fileName}>
      {fileName}
      <small>{Math.ceil(copy.size / 1000).toLocaleString("en")} kB</small>
    </a>
  );
}

export function createMailComposer(blobStore: BlobStore): MailComposer {
  return {
    async composeMail({ recipient, subject, body, attachment }) {
      if (hasCondition("no-mail-account")) return "no-mail-account";
      const attachmentLink = await createDownloadLink(blobStore, attachment);
      void showSystemDialog({
        title: "New message",
        actions: { close: "Done" },
        children: (
          <>
            <label>
              To
              <input inputMode="email" defaultValue={recipient} />
            </label>
            <label>
              Subject
              <input defaultValue={subject} />
            </label>
            <label>
              Message
              <textarea rows={6} defaultValue={body} />
            </label>
            {attachmentLink}
            <p>The preview sends no email.</p>
          </>
        ),
      });
      return "opened";
    },
  };
}

export function createShareSheet(blobStore: BlobStore): ShareSheet {
  return {
    async shareFile(file) {
      throwOnCondition("share-failure");
      await showSystemDialog({
        title: "Share",
        actions: { close: "Done" },
        children: await createDownloadLink(blobStore, file),
      });
    },
  };
}
