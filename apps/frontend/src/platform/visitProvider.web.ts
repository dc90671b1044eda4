export { grantAccess as visitProvider } from "./grantAccess";
