import {
  MAX_GROUP_SIZE,
  type KeyList,
  type RosterChange,
} from "@bandstand/protocol";
import type { Primitives } from "../Primitives";
import type { OwnDevice } from "./device";
import { insist } from "./insist";
import { isSignedByDevice } from "./keyList";

/** Who is in a conversation, after some change. */
export interface Roster {
  conversationId: string;
  isGroup: boolean;
  /** In the order they joined. The first owns the group. */
  memberIds: string[];
  head: string;
  afterSeq: number;
}

export function signChange(
  crypto: Primitives,
  change: Omit<RosterChange, "signature" | "authorDeviceId">,
  device: OwnDevice,
): RosterChange {
  const signed = { ...change, authorDeviceId: device.keys.id };
  const signature = crypto.sign("roster", signed, device.signing);
  return { ...signed, signature };
}

function membersAfter(
  before: Roster | undefined,
  { action, authorId, userIds }: RosterChange,
): string[] {
  if (action === "pair" || action === "group") {
    insist(!before, "invalid_request");
    insist(action === "group" || userIds.length === 1, "invalid_request");
    return [authorId, ...userIds];
  }

  insist(before?.isGroup && before.memberIds.includes(authorId), "forbidden");
  const { memberIds } = before;
  switch (action) {
    case "rename":
      return memberIds;
    case "add":
      return [...memberIds, ...userIds];
    case "remove":
      for (const userId of userIds) {
        insist(memberIds.includes(userId), "not_found");
        insist(userId === authorId || authorId === memberIds[0], "forbidden");
      }
      return memberIds.filter((userId) => !userIds.includes(userId));
  }
}

/** The one rule for changing a roster, which the backend and every device apply. */
export function applyChange(
  crypto: Primitives,
  before: Roster | undefined,
  change: RosterChange,
): Roster {
  const { signature, ...signed } = change;
  const { conversationId, action, userIds, afterSeq } = change;
  insist(change.previous === (before?.head ?? null), "keys_stale");
  insist(afterSeq >= (before?.afterSeq ?? 0), "keys_stale");
  insist((action === "rename") === (userIds.length === 0), "invalid_request");

  const memberIds = membersAfter(before, change);
  insist(new Set(memberIds).size === memberIds.length, "invalid_request");
  insist(memberIds.length <= MAX_GROUP_SIZE, "group_full");
  return {
    conversationId,
    isGroup: action !== "pair",
    memberIds,
    head: crypto.hash("roster", signed),
    afterSeq,
  };
}

export function isSignedChange(
  crypto: Primitives,
  { signature, ...value }: RosterChange,
  authorKeys: KeyList | undefined,
): boolean {
  const signed = { purpose: "roster", value, signature };
  return isSignedByDevice(crypto, authorKeys, value.authorDeviceId, signed);
}
