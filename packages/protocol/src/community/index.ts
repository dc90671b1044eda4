import { auditRoutes } from "./audit";
import { channelRoutes } from "./channels";
import { moderationEvents, moderationRoutes } from "./moderation";
import { roleRoutes } from "./roles";
import { serverSettingsRoutes } from "./settings";

export type { AuditEntry } from "./audit";
export { categoryForm, channelForm, newChannelForm } from "./channels";
export * from "./limits";
export {
  blockedWordList,
  REPORT_KINDS,
  reportForm,
  timeoutForm,
  type Ban,
  type MessageReport,
} from "./moderation";
export { nicknameForm, roleColor, roleForm } from "./roles";
export * from "./rules";
export { serverForm } from "./settings";

export const communityRoutes = {
  ...channelRoutes,
  ...roleRoutes,
  ...serverSettingsRoutes,
  ...moderationRoutes,
  ...auditRoutes,
};
export const communityCommands = [] as const;
export const communityEvents = moderationEvents;
