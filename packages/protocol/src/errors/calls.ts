import { error } from "./table";

export const callErrors = {
  not_a_room: error(400, "That channel isn't a voice room."),
  not_in_call: error(403, "Only those in the call can do that."),
  room_full: error(409, "This room is full. Try again when someone leaves."),
  call_ended: error(410, "That call has ended."),
  call_moved: error(409, "You've joined a call on another device."),
  direct_unconfirmed: error(
    409,
    "Others in this room would see your IP address. Agree to that to join.",
  ),
  voice_unavailable: error(
    503,
    "This host's voice server isn't answering. Try again in a moment.",
  ),

  // Raised on the device.
  camera_unavailable: error(503, "No camera could be opened."),
  screen_not_allowed: error(
    403,
    "Bandstand isn't allowed to record the screen.",
  ),
  screen_unavailable: error(503, "The screen could not be shared."),
};
