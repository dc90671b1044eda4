import { error } from "./table";

export const careErrors = {
  account_suspended: error(
    403,
    "This host's operator has suspended this account.",
  ),
};
