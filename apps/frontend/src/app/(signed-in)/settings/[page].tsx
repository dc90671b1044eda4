import { signedInRoute } from "../../../components/Root/signedInRoute";

export default signedInRoute("SettingsScreen");
