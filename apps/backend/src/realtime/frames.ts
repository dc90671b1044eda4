import {
  ackSchema,
  COMMANDS,
  parseOrRefuse,
  type CheckedCommand,
  type Refusal,
  type ServerEvent,
} from "@bandstand/protocol";
import { z } from "zod";
import { refuse } from "../failures";

const MAX_REF_LENGTH = 100;
const labelSchema = z.object({ type: z.string(), ack: ackSchema.optional() });

/** A client's frame, read just far enough to queue and to answer it. A malformed one has no type. */
export interface Frame {
  type?: string;
  ack?: number;
  id?: unknown;
  messageId?: unknown;
}

export function readFrame(data: Buffer): Frame {
  try {
    const frame: unknown = JSON.parse(data.toString());
    return labelSchema.safeParse(frame).success ? (frame as Frame) : {};
  } catch {
    return {};
  }
}

export function commandOf(frame: Frame): CheckedCommand {
  const schema = COMMANDS.get(frame.type ?? refuse("malformed_frame"));
  return parseOrRefuse(schema ?? refuse("invalid_request", "type"), frame);
}

export function errorEvent(refusal: Refusal, frame: Frame = {}): ServerEvent {
  const about = frame.messageId ?? frame.id;
  const isId = typeof about === "string" && about.length <= MAX_REF_LENGTH;
  const ref = isId ? about : undefined;
  return { type: "error", ...refusal.toJSON(), ref, ack: frame.ack };
}
