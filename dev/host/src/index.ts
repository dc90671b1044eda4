export * from "./ScriptedUser";
