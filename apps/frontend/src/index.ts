export { deviceServices } from "./deviceServices";
export { startApp } from "./startApp";
export type { Device } from "./stores/Device";
export type { Services } from "./stores/services";
export { toast } from "./ui";
