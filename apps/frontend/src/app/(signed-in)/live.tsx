export { GoLiveScreen as default } from "../../components/Live/GoLiveScreen";
