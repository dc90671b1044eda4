import type { ShownMessage } from "../../stores/conversations/Courier";
import type { Unsent } from "../../stores/outbox/Unsent";

export interface BodyProps {
  message: ShownMessage;
  /** Present until the host has confirmed the message. */
  unsent?: Unsent;
}
