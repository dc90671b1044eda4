import { error } from "./table";

export const chatErrors = {
  server_name_length: error(400, "A server name has 2 to 100 characters."),
  server_limit: error(409, "You can be in up to 200 servers."),
  owner_cannot_leave: error(
    409,
    "Hand the server to someone else, or delete it, before you leave.",
  ),
  invite_unknown: error(404, "That invite doesn't exist, or was revoked."),
  invite_expired: error(410, "That invite has expired."),
  invite_used_up: error(410, "That invite has been used up."),
  banned: error(403, "You are banned from this server."),
  joins_paused: error(403, "This server isn't taking new members right now."),

  message_empty: error(400, "A message can't be empty."),
  message_too_long: error(400, "A message has up to 4,000 characters."),
  message_too_large: error(413, "A message can hold up to 128 KiB."),
  message_id_taken: error(409, "Another message already has that id."),
  message_deleted: error(410, "That message was deleted."),
  emoji_invalid: error(400, "A reaction must be one emoji."),
  reaction_limit: error(
    409,
    "A message can have up to 20 different reactions.",
  ),
  pin_limit: error(409, "Pin limit reached"),
  title_length: error(400, "A title has 1 to 100 characters."),
  timed_out: error(403, "A moderator has timed you out in this server."),
  slow_mode: error(429, "Slow mode is on. Wait before you send again."),
  blocked_word: error(400, "That has a word that this server blocks."),
};
