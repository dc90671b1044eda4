export { StudioScreen as default } from "../../components/Studio/StudioScreen";
