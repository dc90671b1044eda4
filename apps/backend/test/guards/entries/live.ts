import type { Guards } from "../guard";

export const guards: Guards = {
  listLinkedAccounts: "user",
  beginAuthorization: "user",
  finishAuthorization: "user",
  removeLinkedAccount: "user",
  saveIngest: "user",
  getStreamSupport: "user",
  startStream: "user",
  stopStream: "user",
  "stream.offer": "user",
  "stream.cover": "user",
  "stream.reconnect": "user",
};
