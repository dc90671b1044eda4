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
};
