import { error } from "./table";

export const workErrors = {
  work_address_invalid: error(400, "Write the address like git.example.com."),
  work_address_insecure: error(
    400,
    "Use an https address, so that the token travels encrypted.",
  ),
  work_wrong_tool: error(
    424,
    "That address answers, but not as this tool. Check the address.",
  ),
  work_token_invalid: error(400, "Paste the whole token, and nothing else."),
  work_token_rejected: error(
    400,
    "That token was rejected. It may be mistyped, expired or revoked.",
  ),
  work_scope_missing: error(
    424,
    "The token lacks a scope that is needed to read this. Connect again with one that has it.",
  ),
  work_project_not_found: error(
    424,
    "That repository or project doesn't exist, or this connection has no access to it.",
  ),
  work_project_elsewhere: error(
    400,
    "That address is on a different host from this connection.",
  ),
  work_link_elsewhere: error(
    424,
    "The tool links its next page to a different host. Connect it by the address that it calls its own.",
  ),
  work_rate_limited: error(
    429,
    "The tool's rate limit is used up. Syncing goes on when it resets.",
  ),
  work_bad_signature: error(
    401,
    "The signature doesn't match. Check the webhook's secret.",
  ),
  work_not_permitted: error(
    403,
    "Paused, because whoever connected it can no longer manage this channel and send to it.",
  ),
  work_choose_project: error(400, "Choose at least one to follow."),
  work_choose_channel: error(400, "Choose a text channel."),
  work_choose_kind: error(400, "Choose at least one kind of item."),
  work_already_followed: error(409, "That channel already follows this."),
  work_too_many: error(
    409,
    "A connection can follow up to 50 repositories or projects.",
  ),
};
