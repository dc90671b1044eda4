import type { Attachment } from "@bandstand/protocol";
import type { Unsent } from "../../stores/outbox/Unsent";
import type { PressHandler } from "../../ui";
import { AttachmentList } from "./AttachmentList";
import { PendingAttachments } from "./PendingAttachments";

interface Props {
  message: { attachments: Attachment[] };
  unsent?: Unsent;
  onMenu?: PressHandler;
}

export function MessageAttachments({ message, unsent, onMenu }: Props) {
  if (unsent) return <PendingAttachments unsent={unsent} />;
  return <AttachmentList attachments={message.attachments} onMenu={onMenu} />;
}
