import { sameScreenAs } from "../../../components/Root/sameScreenAs";

export default sameScreenAs(() => import("./index"));
