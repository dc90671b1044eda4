import type { Guards } from "../guard";

export const guards: Guards = {
  listLinkedAccounts: "user",
  beginAuthorization: "user",
  finishAuthorization: "user",
  removeLinkedAccount: "user",
};
