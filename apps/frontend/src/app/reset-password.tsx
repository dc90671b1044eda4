export { ResetPasswordScreen as default } from "../components/Auth/ResetPasswordScreen";
