import { createCareTables } from "./accounts/care-tables";
import { createAccountTables } from "./accounts/tables";
import { createAdminTables } from "./admin/tables";
import { createArtTables } from "./art/tables";
import { createBoardTables } from "./boards/tables";
import { createCalendarTables } from "./calendar/tables";
import { createCallTables } from "./calls/tables";
import { createCommunityTables } from "./community/tables";
import type { Migration } from "./db/migrate";
import { createDeletionTables } from "./deletion/tables";
import { createDiscoverTables } from "./discover/tables";
import { createDmTables } from "./dms/tables";
import { createEventTables } from "./events/tables";
import { createFileTables } from "./files/tables";
import { createFriendTables } from "./friends/tables";
import { createInviteTables } from "./invites/tables";
import { createJobTables } from "./jobs/tables";
import { createKeyTables } from "./keys/tables";
import { createLinkedTables } from "./linked/tables";
import { createMemberTables } from "./members/tables";
import { createMessageTables } from "./messages/tables";
import { createPairingTables } from "./pairing/tables";
import { createNoteTables } from "./notes/tables";
import { createPollTables } from "./polls/tables";
import { createPictureTables } from "./pictures/tables";
import { createPlanTables } from "./plans/tables";
import { createPushTables } from "./push/tables";
import { createReactionTables } from "./reactions/tables";
import { createServerTables } from "./servers/tables";
import { createThreadTables } from "./threads/tables";
import { createUnreadTables } from "./unreads/tables";
import { createUpkeepTables } from "./upkeep/tables";
import { createWorkTables } from "./work/tables";

/** Run in the order of their numbers. A released one is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  "000-jobs": createJobTables,
  "001-accounts": createAccountTables,
  "002-pictures": createPictureTables,
  "003-servers": createServerTables,
  "004-members": createMemberTables,
  "005-invites": createInviteTables,
  "006-messages": createMessageTables,
  "007-reactions": createReactionTables,
  "008-threads": createThreadTables,
  "009-unreads": createUnreadTables,
  "010-art": createArtTables,
  "011-files": createFileTables,
  "110-upkeep": createUpkeepTables,
  "080-admin": createAdminTables,
  "081-care": createCareTables,
  "082-plans": createPlanTables,
  "083-push": createPushTables,
  "084-deletion": createDeletionTables,
  "030-community": createCommunityTables,
  "020-friends": createFriendTables,
  "021-keys": createKeyTables,
  "022-dms": createDmTables,
  "040-boards": createBoardTables,
  "100-work": createWorkTables,
  "090-events": createEventTables,
  "091-polls": createPollTables,
  "092-notes": createNoteTables,
  "093-calendar": createCalendarTables,
  "041-discover": createDiscoverTables,
  "060-linked": createLinkedTables,
  "050-calls": createCallTables,
  "070-pairing": createPairingTables,
};
