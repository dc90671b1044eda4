export { RemoteScreen as default } from "../../../components/Remote/RemoteScreen";
