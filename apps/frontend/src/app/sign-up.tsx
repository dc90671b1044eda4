export { SignUpScreen as default } from "../components/Auth/SignUpScreen";
