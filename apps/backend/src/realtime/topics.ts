/** One topic or several. A socket that is on more than one of them is reached once. */
export type Audience = string | readonly string[];

export function topicsOf(audience: Audience): readonly string[] {
  return typeof audience === "string" ? [audience] : audience;
}

/** Every socket is on these three from the start. */
export const toUser = (userId: string): string => `user:${userId}`;
export const toDevice = (deviceId: string): string => `device:${deviceId}`;
export const toSocket = (peerId: string): string => `socket:${peerId}`;
