export { NotFoundScreen as default } from "../components/Shell/NotFoundScreen";
