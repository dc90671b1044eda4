import type { ShownMessage } from "../../stores/conversations/Courier";
import type { Unsent } from "../../stores/outbox/Unsent";
import type { PressHandler } from "../../ui";

export interface BodyProps {
  message: ShownMessage;
  /** Present until the host has confirmed the message. */
  unsent?: Unsent;
  /** For parts that take presses themselves, and so hide a long one from the row. */
  onMenu?: PressHandler;
}
