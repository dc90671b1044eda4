export { DiscoverScreen as default } from "../../../components/Discover/DiscoverScreen";
