export { WorkFeedScreen as default } from "../../../components/Work/WorkFeedScreen";
