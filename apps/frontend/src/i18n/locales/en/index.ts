import account from "./account.json";
import auth from "./auth.json";
import boards from "./boards.json";
import calls from "./calls.json";
import chat from "./chat.json";
import common from "./common.json";
import community from "./community.json";
import dms from "./dms.json";
import friends from "./friends.json";
import keys from "./keys.json";
import media from "./media.json";
import shell from "./shell.json";

/** One namespace for each feature. */
export const en = {
  account,
  auth,
  boards,
  calls,
  chat,
  common,
  community,
  dms,
  friends,
  keys,
  media,
  shell,
};
