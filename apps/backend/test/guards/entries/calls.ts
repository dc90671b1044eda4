import type { Guards } from "../guard";

export const guards: Guards = {
  getIceServers: "user",
};
