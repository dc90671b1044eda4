import type { Attachment } from "@bandstand/protocol";
import { when } from "mobx";
import { uploadArt, uploadStaged, type Sending } from "../files/upload";
import type { Profile } from "../Profile";
import type { Unsent } from "./Unsent";

async function uploadNext(
  sending: Sending,
  { id, fileIds, art, attachments }: Unsent,
): Promise<Attachment> {
  const fileId = fileIds[attachments.length];
  if (art && !fileId) return uploadArt(sending, art, id);

  const file = await sending.profile.files.staging.find(fileId ?? "");
  return uploadStaged({ ...sending, onProgress: file.setProgress }, file);
}

const lacksFiles = ({ fileIds, art, attachments }: Unsent) =>
  attachments.length < fileIds.length + (art ? 1 : 0);

/**
 * Gives the host those files of a message that it lacks, noting each as it
 * arrives. Gives nothing back if the message was discarded meanwhile.
 */
export async function uploadAttachments(
  profile: Profile,
  unsent: Unsent,
): Promise<Unsent | undefined> {
  if (!lacksFiles(unsent)) return unsent;

  const { outbox, link, lifetime, conversations } = profile;
  const cipher = await conversations.courierFor(unsent).loadFileCipher?.();
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  const stopWatching = when(
    () => !outbox.has(unsent.id) || !link.hasNetwork,
    abort,
  );
  lifetime.onEnd(abort);

  const sending = { profile, cipher, signal: transfer.signal };
  try {
    let item: Unsent | undefined = unsent;
    while (item && lacksFiles(item)) {
      const uploaded = await uploadNext(sending, item);
      const attachments: Attachment[] = [...item.attachments, uploaded];
      item = await outbox.change(item.id, { attachments });
    }
    return item;
  } catch (error) {
    if (outbox.has(unsent.id)) throw error;
    return undefined;
  } finally {
    stopWatching();
  }
}
