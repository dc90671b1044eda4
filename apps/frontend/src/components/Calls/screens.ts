export { CallCompanion } from "./CallCompanion";
export { CallStrip } from "./CallStrip";
export { DmCall } from "./DmCall";
export { openLobby } from "./Lobby";
export { Ringing } from "./Ringing";
export { VoiceView } from "./VoiceView";
export { openParticipant } from "./openParticipant";
