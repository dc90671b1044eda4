import type { ScriptedUser } from "@bandstand/dev-host";
import type {
  Command,
  CommandType,
  Permission,
  RouteInput,
  RouteName,
} from "@bandstand/protocol";

/** A private server, made afresh for each entry. */
export interface Scene {
  owner: ScriptedUser;
  /** A member with no roles, who wrote the message. */
  author: ScriptedUser;
  serverId: string;
  channelId: string;
  messageId: string;
  /** The lowest role, which nobody holds. */
  roleId: string;
}

export interface Restricted<Input = object> {
  /**
   * Any member; only the `caller` below; or a member with one of these
   * permissions. The rest are tried with every other one, and the top rank.
   */
  needs: "membership" | "ownership" | Permission[];
  /** A valid input. It may first make whatever the call acts on. */
  input: (scene: Scene) => Input | Promise<Input>;
  file?: () => Blob | Promise<Blob>;
  /** Who then makes the call with success, to show that it was the guard that refused. */
  caller?: "owner" | "author";
}

/** Open to all; open to any user, since it concerns their own things; or restricted. */
export type Guard<Input = object> = "anyone" | "user" | Restricted<Input>;

export type Guards = { [N in RouteName]?: Guard<RouteInput<N>> } & {
  [T in CommandType]?: Guard<Omit<Extract<Command, { type: T }>, "type">>;
};

export const theServer = ({ serverId }: Scene) => ({ serverId });
export const theMessage = ({ messageId }: Scene) => ({ messageId });
