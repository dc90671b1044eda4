// Hosts the tour for a parent that cannot load the backend itself, as jest-expo cannot.
import { startTour } from "./tour";

const { url, cast, screens, stop } = await startTour({ withWebApp: false });
process.send?.({ url, screens, login: cast.ada.login });
process.once("disconnect", () => void stop().finally(() => process.exit()));
