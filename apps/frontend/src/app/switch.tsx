export { SwitchScreen as default } from "../components/Account/SwitchScreen";
