import { error } from "./table";

export const careErrors = {
  account_suspended: error(
    403,
    "This host's operator has suspended this account.",
  ),
  account_deleted: error(403, "This account is being deleted."),
  account_limit: error(
    409,
    "A device holds up to 5 accounts. Sign out of one to add another.",
  ),
  invite_needed: error(403, "This host takes new people by invite only."),

  sign_in_provider_missing: error(
    409,
    "This host has no sign-in provider. Use an email and a password.",
  ),
  sign_in_provider_down: error(
    424,
    "The sign-in provider isn't answering. Try again in a moment.",
  ),
  sign_in_unfinished: error(
    400,
    "Signing in with the provider didn't finish. Try again.",
  ),
  sign_in_unknown: error(
    404,
    "Nobody has signed up that way yet. Create an account first.",
  ),
  sign_in_mismatch: error(403, "That sign-in belongs to a different account."),

  password_wrong: error(403, "That isn't your current password."),
  mail_not_set_up: error(
    409,
    "This host sends no mail. Ask its operator for a reset link.",
  ),
  reset_link_invalid: error(
    410,
    "This link has expired or was already used. Ask for a new one.",
  ),

  code_unknown: error(404, "That code isn't one of ours. Check it for typos."),
  code_used: error(409, "That code has already been used."),

  ai_not_set_up: error(
    409,
    "This host's operator hasn't set up an AI service.",
  ),
  ai_needs_paid_plan: error(
    402,
    "Translation and summaries are available on paid plans.",
  ),
  ai_not_in_dms: error(403, "Direct messages are never sent to an AI service."),
  ai_nothing_to_read: error(409, "There is no text here to work on."),
  ai_too_slow: error(424, "The AI service took too long. Try again."),
  ai_failed: error(
    424,
    "The AI service isn't working just now. Try again later.",
  ),

  owns_servers: error(
    409,
    "Hand over or delete the servers that you own first.",
  ),
};
