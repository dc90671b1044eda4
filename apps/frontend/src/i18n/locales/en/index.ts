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
import live from "./live.json";
import media from "./media.json";
import planning from "./planning.json";
import shell from "./shell.json";
import studio from "./studio.json";
import work from "./work.json";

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
  live,
  media,
  planning,
  shell,
  studio,
  work,
};
