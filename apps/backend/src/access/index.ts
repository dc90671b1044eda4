export * from "./conversations";
export * from "./members";
export * from "./servers";
export { loadStructure, type Structure } from "./structure";
export * from "./topics";
