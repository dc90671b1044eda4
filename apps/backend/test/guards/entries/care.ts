import type { Guards } from "../guard";

export const guards: Guards = {
  describeHost: "anyone",
  beginProviderSignIn: "anyone",
  requestPasswordReset: "anyone",
  resetPassword: "anyone",
  downloadExport: "anyone",
  wasDeleted: "anyone",
  changePassword: "user",
  changeEmail: "user",
  getPushSettings: "user",
  setPushSwitch: "user",
  subscribeToPush: "user",
  getPlan: "user",
  redeemPlanCode: "user",
  endPlan: "user",
  prepareExport: "user",
  deleteAccount: "user",
  // Success needs a plan and an AI service, so care/ai.test.ts tries who may read what.
  translateMessage: "user",
  summarise: "user",
};
