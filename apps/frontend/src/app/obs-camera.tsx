export { CameraPageScreen as default } from "../components/Studio/CameraPageScreen";
