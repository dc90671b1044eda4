export * from "./ManualClock";
export * from "./memory-backend";
export * from "./memory-file-store";
export * from "./ScriptedUser";
