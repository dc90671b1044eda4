export { SignedInLayout as default } from "../../components/Shell/SignedInLayout";
