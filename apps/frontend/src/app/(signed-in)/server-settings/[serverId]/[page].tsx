export { ServerSettingsScreen as default } from "../../../../components/ServerSettings/ServerSettingsScreen";
