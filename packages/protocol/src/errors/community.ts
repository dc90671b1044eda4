import { error } from "./table";

export const communityErrors = {
  outranked: error(403, "You can only act on members and roles below you."),
  permission_not_held: error(
    403,
    "You can't give or take a permission that you don't have.",
  ),
  role_fixed: error(409, "That can't be changed for @everyone or the Owner."),
  self_lockout: error(
    409,
    "That would hide the channel from you. Let one of your roles view it.",
  ),

  channel_name_length: error(400, "A channel name has 1 to 100 characters."),
  topic_length: error(400, "A topic has up to 500 characters."),
  channel_limit: error(409, "A server can have up to 500 channels."),
  category_name_length: error(400, "A category name has 1 to 100 characters."),
  category_limit: error(409, "A server can have up to 100 categories."),
  category_in_use: error(
    403,
    "That category has channels that you can't manage.",
  ),
  override_conflict: error(400, "A permission can't be allowed and denied."),

  role_name_length: error(400, "A role name has 1 to 64 characters."),
  role_name_taken: error(409, "Another role already has that name."),
  role_color_invalid: error(400, "A colour is written like #3b82f6."),
  role_limit: error(409, "A server can have up to 250 roles."),
  nickname_length: error(400, "A nickname has up to 64 characters."),
  server_description_length: error(
    400,
    "A description has up to 300 characters.",
  ),

  reason_length: error(400, "A reason has up to 500 characters."),
  blocked_word_length: error(400, "A blocked word has 1 to 64 characters."),
  blocked_word_limit: error(400, "A server can block up to 500 words."),
  report_own_message: error(400, "You can't report your own message."),
};
