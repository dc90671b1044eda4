export { NoStudioScreen as CameraPageScreen } from "./NoStudioScreen";
