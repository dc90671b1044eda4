import { error } from "./table";

export const dmErrors = {
  user_unknown: error(404, "Nobody has that username. Check the spelling."),
  that_is_you: error(400, "That's you."),
  already_friends: error(409, "You're already friends."),
  friend_limit: error(409, "You can have up to 1,000 friends and requests."),
  unreachable: error(403, "You can't reach this person."),
  unblock_first: error(403, "You've blocked this person. Unblock them first."),
  not_friends: error(403, "You need to be friends first."),
  group_full: error(409, "A group holds up to 10 people."),
  group_history_full: error(
    409,
    "This group has changed 1,000 times. Start a new one.",
  ),

  keys_stale: error(
    409,
    "Something changed while you were sending. Try again.",
  ),
  keys_invalid: error(400, "Those keys aren't properly signed."),
  keys_missing: error(
    409,
    "They need to open Bandstand once before they can get private messages.",
  ),
  device_unlinked: error(403, "Link this device to use private messages."),
  device_limit: error(409, "You can link up to 10 devices. Remove one first."),
  link_unknown: error(
    404,
    "That request has ended. Start again on the new device.",
  ),
  link_taken: error(409, "Another of your devices is already answering this."),
  report_reason_length: error(400, "A reason has up to 1,000 characters."),

  // Raised on the device, which checks what the backend tells it.
  keys_untrusted: error(
    502,
    "The host gave keys or members that can't be verified, so nothing was sent.",
  ),
  unverifiable: error(400, "This could not be verified."),
  link_mismatch: error(
    400,
    "That QR code isn't from a device waiting to link.",
  ),
  recovery_key_malformed: error(
    400,
    "A recovery key has 32 letters and digits.",
  ),
  recovery_key_wrong: error(400, "That isn't this account's recovery key."),
};
