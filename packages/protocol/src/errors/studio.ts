import { error } from "./table";

export const studioErrors = {
  pairing_code_format: error(400, "A pairing code has 6 digits."),
  pairing_code_wrong: error(
    404,
    "That code doesn't match. Check it, and that both devices are signed in to the same account.",
  ),
  pairing_code_expired: error(
    410,
    "That code has expired. Get a new one on your desktop.",
  ),
  pairing_code_used: error(
    410,
    "That code was already used. Get a new one on your desktop.",
  ),
  pairing_with_itself: error(
    400,
    "Enter the code on your phone, not on the desktop that shows it.",
  ),
  not_paired: error(404, "These devices aren't paired."),
  desktop_lost: error(503, "Your desktop isn't answering."),
  camera_page_revoked: error(
    404,
    "This camera page was revoked. Make a new one in the studio.",
  ),

  // Raised on a device.
  press_too_late: error(
    408,
    "That took too long to reach your desktop, so it wasn't carried out.",
  ),
  scene_unknown: error(404, "That scene no longer exists."),
  scene_name_length: error(400, "A name has 1 to 60 characters."),
  scene_text_length: error(400, "A text source has 1 to 500 characters."),
  scene_limit: error(400, "The studio holds up to 50 scenes."),
  source_limit: error(400, "A scene holds up to 20 sources."),
  source_image_unreadable: error(400, "That image can't be read."),
  replay_stopped: error(
    409,
    "The replay buffer is stopped. Start it to save clips.",
  ),
  replay_empty: error(409, "The replay buffer has only just started."),
  studio_disk_full: error(507, "The desktop's disk is full."),
  studio_encoder_failed: error(500, "The desktop couldn't encode the video."),
  studio_failed: error(500, "The desktop couldn't do that."),
  studio_crashed: error(
    500,
    "The studio has stopped drawing. Close it and open it again.",
  ),
  pairing_qr_foreign: error(400, "That isn't the studio's QR code."),
  obs_not_connected: error(503, "Connect to OBS in the studio on your PC."),
  obs_port: error(400, "A port is a number from 1 to 65535."),
  obs_password_wrong: error(403, "OBS didn't accept that password."),
  obs_unreachable: error(
    503,
    "OBS isn't answering. Open it, and turn on its WebSocket server under Tools.",
  ),
  obs_not_allowed: error(
    403,
    "The browser isn't letting Bandstand reach apps on this computer. Allow that in the site's settings.",
  ),
  obs_no_microphone: error(409, "Choose OBS's microphone in the studio first."),
  obs_replay_disabled: error(
    409,
    "Turn on the replay buffer in OBS, under Settings, Output.",
  ),
  obs_refused: error(502, "OBS refused to do that."),
};
