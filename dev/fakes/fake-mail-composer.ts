import type {
  MailComposer,
  MailDraft,
} from "../../src/core/services/document-services";
import type { FakeFileStorage } from "./fake-file-storage";
import { receiveFile, type ReceivedFile } from "./fake-share-sheet";

interface OpenedDraft extends MailDraft {
  readonly attachment: ReceivedFile;
}

export interface FakeMailComposer extends MailComposer {
  readonly drafts: readonly OpenedDraft[];
  setHasMailAccount(hasMailAccount: boolean): void;
}

export function createFakeMailComposer(
  fileStorage: FakeFileStorage,
): FakeMailComposer {
  const drafts: OpenedDraft[] = [];
  let canCompose = true;

  return {
    drafts,
    async composeMail(draft) {
      if (!canCompose) return "no-mail-account";
      const attachment = receiveFile(fileStorage, draft.attachment);
      drafts.push({ ...draft, attachment });
      return "opened";
    },
    setHasMailAccount(hasMailAccount) {
      canCompose = hasMailAccount;
    },
  };
}
