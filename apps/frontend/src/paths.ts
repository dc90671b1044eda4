import type { Message } from "@bandstand/protocol";

type Place = Pick<Message, "conversationId" | "serverId" | "channelId">;

/** The app's addresses, which are also its links on PC. */
export const paths = {
  home: "/",
  signIn: "/sign-in",
  signUp: "/sign-up",
  discover: "/discover",
  friends: "/friends",
  studio: "/studio",
  streamDeck: "/remote/deck",
  phoneCamera: "/remote/camera",
  obsCamera: (token: string): string => `/obs-camera#${token}`,
  work: "/work",
  calendar: "/calendar",
  goLive: "/live",
  settings: (page = ""): string => `/settings/${page}`,
  invite: (code: string, host?: string): string =>
    `/invite/${code}${host ? `?host=${encodeURIComponent(host)}` : ""}`,
  dm: (conversationId: string): string => `/dms/${conversationId}`,
  server: (serverId: string): string => `/servers/${serverId}`,
  serverSettings: (serverId: string, page = ""): string =>
    `/server-settings/${serverId}/${page}`,
  channel: (serverId: string, channelId: string): string =>
    `/servers/${serverId}/${channelId}`,
  thread: (serverId: string, channelId: string, threadId: string): string =>
    `/servers/${serverId}/${channelId}/${threadId}`,

  conversation({ conversationId, serverId, channelId }: Place): string {
    if (!serverId) return paths.dm(conversationId);
    return channelId
      ? paths.thread(serverId, channelId, conversationId)
      : paths.channel(serverId, conversationId);
  },
  message: (message: Place & { id: string }): string =>
    `${paths.conversation(message)}?message=${message.id}`,
};
