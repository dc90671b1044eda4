export { CONTENT, type MessageContent } from "./content";
export type { Surroundings } from "./context";
export type { Trust } from "./Directory";
export { Encryption, type DeviceSignature } from "./Encryption";
export {
  isSignedEnvelope,
  keysVersionOf,
  readEnvelope,
} from "./formats/envelope";
export { follows, isSignedByDevice } from "./formats/keyList";
export { applyChange, isSignedChange, type Roster } from "./formats/roster";
export type { LinkOffer } from "./linking";
export type { Notice } from "./notices";
export { Primitives } from "./Primitives";
export type { Opened, Unreadable } from "./Reader";
export type { Sodium } from "./sodium";
