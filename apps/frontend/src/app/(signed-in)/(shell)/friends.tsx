export { FriendsScreen as default } from "../../../components/Friends/FriendsScreen";
