import type { ComponentType } from "react";
import { MessageAttachments } from "../Attachments/MessageAttachments";
import { UnreadablePart } from "../Dms/UnreadablePart";
import { StreamPart } from "../Live/StreamSummary";
import { WorkPart } from "../Work/WorkPart";
import { EventPart } from "../Planning/mounts";
import { PollPart } from "../Polls/PollPart";
import type { BodyProps } from "./Body.types";
import { BodyText } from "./BodyText";

/** What a message can hold, from the top. Each draws nothing when the message has none of its kind. */
const BODY_PARTS: ComponentType<BodyProps>[] = [
  UnreadablePart,
  BodyText,
  WorkPart,
  PollPart,
  EventPart,
  MessageAttachments,
  StreamPart,
];

export function Body(props: BodyProps) {
  return BODY_PARTS.map((Part, index) => <Part key={index} {...props} />);
}
