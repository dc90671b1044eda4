export { NoStudioScreen as StudioScreen } from "./NoStudioScreen";
