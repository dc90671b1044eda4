import { error } from "./table";

export const liveErrors = {
  address_not_allowed: error(
    400,
    "That address is on a private network, which this host's operator hasn't allowed.",
  ),
  address_unreachable: error(424, "That address couldn't be reached."),
  answer_too_large: error(424, "That service sent more than the host accepts."),
  provider_not_set_up: error(
    409,
    "This host's operator hasn't set up that service.",
  ),
  too_many_linked_accounts: error(409, "You can connect up to 50 accounts."),
  authorization_failed: error(400, "The account wasn't connected. Try again."),
  linked_account_expired: error(
    409,
    "That connection has expired. Reconnect it in Integrations.",
  ),
  linked_service_failed: error(
    424,
    "That service isn't answering properly. Try again in a moment.",
  ),

  ingest_name_length: error(400, "A name needs 1 to 40 characters."),
  ingest_address_invalid: error(
    400,
    "Enter an address that starts with rtmp:// or rtmps://.",
  ),
  stream_key_missing: error(400, "Enter the stream key."),
  stream_key_invalid: error(400, "A stream key has no spaces or accents."),
  stream_key_exposed: error(
    400,
    "This holds your stream key, and others would see it.",
  ),
  watch_link_invalid: error(400, "Enter a link that starts with https://."),
  stream_title_length: error(400, "A title needs 1 to 100 characters."),
  destination_count: error(400, "Choose 1 to 5 platforms."),
  already_live: error(409, "You already have a stream. Stop that one first."),
  streams_full: error(
    409,
    "This host is carrying as many streams as it can. Try again later.",
  ),
  ffmpeg_missing: error(
    409,
    "Streaming needs ffmpeg with libx264 on the host. Ask its operator to install it.",
  ),

  // A stream's problems, and a destination's.
  stream_lost: error(424, "The connection was lost for more than 15 seconds."),
  stream_never_arrived: error(
    424,
    "Your video didn't reach the host. Try another network.",
  ),
  relay_stopped: error(424, "The host's video relay stopped."),
  destinations_failed: error(424, "No platform is taking the stream."),
  stream_refused: error(
    424,
    "It refused the stream. Check the address and the stream key.",
  ),
  ingest_dropped: error(424, "It stopped taking the stream."),
  certificate_invalid: error(
    424,
    "Its certificate couldn't be verified, so nothing was sent.",
  ),
  platform_not_ready: error(
    424,
    "This account isn't enabled for live streaming. Check its settings on the platform.",
  ),
  platform_quota_spent: error(
    424,
    "This host has used its allowance with the platform for today.",
  ),
  platform_chat_closed: error(424, "The platform has closed this chat."),
};
