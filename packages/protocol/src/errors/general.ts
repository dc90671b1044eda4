import { error } from "./table";

export const generalErrors = {
  invalid_request: error(400, "That request was not understood."),
  malformed_frame: error(400, "A socket frame must be one JSON event."),
  request_too_large: error(413, "A request can hold up to 1 MiB."),
  frame_too_large: error(
    413,
    "A socket frame can hold up to 1 MiB, or 4 KiB before signing in.",
  ),
  unauthorized: error(401, "Sign in again to continue."),
  forbidden: error(403, "You don't have permission to do that."),
  not_found: error(404, "That doesn't exist, or you can't see it."),
  app_too_old: error(
    426,
    "This version of Bandstand is too old for this host. Update the app to carry on.",
  ),
  rate_limited: error(429, "That's too fast. Wait a moment and try again."),
  internal: error(500, "Something went wrong on the host. Try again."),
  busy: error(503, "The host is busy. Try again in a moment."),
  disk_full: error(507, "The host has run out of disk space."),

  // Raised on the device, when no usable answer arrives.
  offline: error(503, "You're offline"),
  unexpected_answer: error(502, "That address didn't answer like Bandstand."),
};
