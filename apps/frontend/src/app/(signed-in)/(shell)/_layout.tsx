export { ShellLayout as default } from "../../../components/Shell/ShellLayout";
