import { error } from "./table";

export const mediaErrors = {
  file_too_large: error(
    413,
    "That file is over the upload limit: 25 MB on the free plan, 500 MB on a paid plan.",
  ),
  quota_exceeded: error(
    413,
    "Your storage is full. Delete something in My files to make room.",
  ),
  file_missing: error(400, "Send the file in a multipart field named file."),
  upload_interrupted: error(400, "The upload stopped before it was complete."),
  preview_invalid: error(400, "A preview is a picture of up to 512 KiB."),
  attachment_limit: error(400, "A message can carry up to 10 attachments."),
  attachment_unknown: error(404, "An attachment is no longer available."),
  file_already_sent: error(409, "That file is already part of a message."),
  range_invalid: error(416, "That range lies outside the file."),
  file_removed: error(410, "That file was removed."),

  art_too_large: error(413, "Choose a picture of up to 10 MB."),
  art_unreadable: error(
    400,
    "Choose a PNG, JPEG, WebP or GIF picture of up to 120 megapixels.",
  ),
  art_name_length: error(400, "A name has 1 to 60 characters."),
  art_tags_length: error(400, "Tags have up to 200 characters in all."),
  emoji_name: error(
    400,
    "An emoji's name has 2 to 32 letters (a to z), digits or underscores.",
  ),
  emoji_name_taken: error(409, "This server has an emoji with that name."),
  emoji_limit: error(409, "A server can have up to 500 custom emoji."),
  emoji_unknown: error(404, "That emoji doesn't belong to this server."),
  server_pack_limit: error(409, "A server can have up to 10 sticker packs."),
  sticker_limit: error(409, "A pack holds up to 40 stickers."),
  sticker_pack_limit: error(
    409,
    "The free plan has room for 3 sticker packs, and paid plans for 100. Remove one to add another.",
  ),
  gif_still: error(400, "That picture doesn't move. Choose an animated GIF."),
  gif_limit: error(
    409,
    "A server's library holds up to 200 GIFs, and your own up to 50.",
  ),
  favourite_limit: error(409, "You can have up to 200 favourite GIFs."),

  // Raised on the device.
  device_full: error(507, "This device has run out of space."),
  file_unreadable: error(400, "That file can't be read. Attach it again."),
  file_unverified: error(400, "That file could not be verified."),
  camera_not_allowed: error(403, "Bandstand isn't allowed to use the camera."),
  microphone_not_allowed: error(
    403,
    "Bandstand isn't allowed to use the microphone.",
  ),
  microphone_unavailable: error(503, "No microphone could be opened."),
  photos_not_allowed: error(
    403,
    "Bandstand isn't allowed to add to your photos.",
  ),
  download_failed: error(503, "That file couldn't be downloaded. Try again."),
};
