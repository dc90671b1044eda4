export * from "./echo-socket";
export * from "./free-port";
export * from "./logins";
export * from "./ManualClock";
export * from "./memory-backend";
export * from "./memory-file-store";
export * from "./ScriptedDms";
export * from "./ScriptedUser";
