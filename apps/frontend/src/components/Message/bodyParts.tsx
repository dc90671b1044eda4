import { MessageAttachments } from "../Attachments/MessageAttachments";
import { UnreadablePart } from "../Dms/UnreadablePart";
import { StreamPart } from "../Live/StreamSummary";
import { WorkPart } from "../Work/WorkPart";
import { EventPart } from "../Planning/mounts";
import { PollPart } from "../Polls/PollPart";
import type { BodyProps } from "./Body.types";
import { BodyText } from "./BodyText";

/** What a message holds, from the top. */
export function Body(props: BodyProps) {
  const { message, unsent } = props;
  return (
    <>
      {message.unreadable && <UnreadablePart {...props} />}
      <BodyText {...props} />
      {message.work && <WorkPart {...props} />}
      {(message.poll ?? unsent?.poll) && <PollPart {...props} />}
      {!!message.eventId && <EventPart {...props} />}
      {(unsent ?? message.attachments[0]) && <MessageAttachments {...props} />}
      {message.stream && <StreamPart {...props} />}
    </>
  );
}
