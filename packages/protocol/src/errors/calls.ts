import { error } from "./table";

export const callErrors = {
  // Raised on the device.
  camera_unavailable: error(503, "No camera could be opened."),
  screen_not_allowed: error(
    403,
    "Bandstand isn't allowed to record the screen.",
  ),
  screen_unavailable: error(503, "The screen could not be shared."),
};
