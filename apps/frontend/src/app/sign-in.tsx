export { SignInScreen as default } from "../components/Auth/SignInScreen";
