export { deviceServices } from "./deviceServices";
export { startApp } from "./startApp";
export type { Services } from "./stores/services";
