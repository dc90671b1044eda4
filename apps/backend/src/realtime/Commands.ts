import {
  COMMANDS,
  type CheckedCommand,
  type CommandType,
} from "@bandstand/protocol";
import { refuse } from "../failures";
import type { Peer } from "./Peer";

export interface CommandCall<Type extends CommandType = CommandType> {
  input: CheckedCommand<Type>;
  userId: string;
  deviceId: string;
  peer: Peer;
}

type Handler<Type extends CommandType> = (call: CommandCall<Type>) => unknown;

/** The handlers of the protocol's socket commands. */
export class Commands {
  readonly unhandled = new Set(COMMANDS.keys());
  readonly overlapping = new Set<string>();
  private readonly handlers = new Map<string, (call: never) => unknown>();

  /**
   * A socket's commands run one after another. With `overlaps`, a run of this
   * type starts together, so its handler must reach the writer in that order.
   */
  readonly add = <Type extends CommandType>(
    type: Type,
    handle: Handler<Type>,
    { overlaps = false }: { overlaps?: boolean } = {},
  ): void => {
    if (!this.unhandled.delete(type))
      throw new Error(`${type} has two handlers`);
    this.handlers.set(type, handle);
    if (overlaps) this.overlapping.add(type);
  };

  run(peer: Peer, input: CheckedCommand): unknown {
    const handle = this.handlers.get(input.type) ?? refuse("invalid_request");
    const { userId, deviceId } = peer;
    return handle({ input, userId, deviceId, peer } as never);
  }
}
