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
import { createNoteTables } from "./notes/tables";
import { createPairingTables } from "./pairing/tables";
import { createPictureTables } from "./pictures/tables";
import { createPlanTables } from "./plans/tables";
import { createPollTables } from "./polls/tables";
import { createPushTables } from "./push/tables";
import { createReactionTables } from "./reactions/tables";
import { addDeletedServers, createServerTables } from "./servers/tables";
import { createThreadTables } from "./threads/tables";
import { createUnreadTables } from "./unreads/tables";
import { createUpkeepTables } from "./upkeep/tables";
import { createWorkTables } from "./work/tables";

/** Run in the order of their numbers. A released one is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-jobs": createJobTables,
  "002-accounts": createAccountTables,
  "003-pictures": createPictureTables,
  "004-servers": createServerTables,
  "005-members": createMemberTables,
  "006-invites": createInviteTables,
  "007-messages": createMessageTables,
  "008-reactions": createReactionTables,
  "009-threads": createThreadTables,
  "010-unreads": createUnreadTables,
  "011-art": createArtTables,
  "012-files": createFileTables,
  "013-friends": createFriendTables,
  "014-keys": createKeyTables,
  "015-dms": createDmTables,
  "016-community": createCommunityTables,
  "017-boards": createBoardTables,
  "018-discover": createDiscoverTables,
  "019-calls": createCallTables,
  "020-linked": createLinkedTables,
  "021-pairing": createPairingTables,
  "022-admin": createAdminTables,
  "023-care": createCareTables,
  "024-plans": createPlanTables,
  "025-push": createPushTables,
  "026-deletion": createDeletionTables,
  "027-events": createEventTables,
  "028-polls": createPollTables,
  "029-notes": createNoteTables,
  "030-calendar": createCalendarTables,
  "031-work": createWorkTables,
  "032-upkeep": createUpkeepTables,
  "033-deleted-servers": addDeletedServers,
};
