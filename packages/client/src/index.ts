export * from "./api";
export * from "./clock";
export * from "./Connection";
export * from "./EventHub";
export * from "./http";
export * from "./ids";
export type { SocketLike } from "./Line";
export * from "./Tokens";
