import type { Feed, Participant } from "@bandstand/protocol";
import type { Profile } from "../Profile";
import type { Outgoing, Wire } from "./Wire";

/** What a transport is given, for one seat. The functions are observable. */
export interface Seating {
  profile: Profile;
  roomId: string;
  seatId: string;
  /** In a direct conversation, where the host is not trusted. */
  isPrivate: boolean;
  others: () => Participant[];
  /** The picture that the user has enlarged. */
  focus: () => Feed | undefined;
  outgoing: () => Outgoing;
  newWire: () => Wire;
}

export type Reach = "connecting" | "connected" | "blocked" | "unverified";

/** How one seat's media gets to and from the others. */
export interface Transport {
  readonly wires: Wire[];
  /** The wires whose quality is down to one seat's network, as far as can be told from here. */
  wiresOf: (seatId: string) => Wire[];
  reachOf: (seatId: string) => Reach;
  /** Replaces what is stuck. Gives false if only a new seat will do. */
  mend: () => boolean;
  close: () => void;
}
