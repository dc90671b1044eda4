export { ProviderReturnScreen as default } from "../components/Auth/ProviderReturnScreen";
