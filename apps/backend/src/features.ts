import { accounts } from "./accounts";
import { admin } from "./admin";
import { ai } from "./ai";
import type { Feature } from "./app";
import { art } from "./art";
import { boards } from "./boards";
import { calendar } from "./calendar";
import { calls } from "./calls";
import { community } from "./community";
import { deletion } from "./deletion";
import { discover } from "./discover";
import { dms } from "./dms";
import { events } from "./events";
import { dataExport } from "./export";
import { files } from "./files";
import { forums } from "./forums";
import { friends } from "./friends";
import { invites } from "./invites";
import { keys } from "./keys";
import { linked } from "./linked";
import { mail } from "./mail";
import { members } from "./members";
import { messages } from "./messages";
import { notes } from "./notes";
import { outbound } from "./outbound";
import { pairing } from "./pairing";
import { pictures } from "./pictures";
import { plans } from "./plans";
import { polls } from "./polls";
import { presence } from "./presence";
import { provider } from "./provider";
import { push } from "./push";
import { reactions } from "./reactions";
import { search } from "./search";
import { servers } from "./servers";
import { streams } from "./streams";
import { threads } from "./threads";
import { unreads } from "./unreads";
import { upkeep } from "./upkeep";
import { work } from "./work";

export const FEATURES: Feature[] = [
  accounts,
  admin,
  provider,
  mail,
  plans,
  push,
  ai,
  dataExport,
  deletion,
  upkeep,
  pictures,
  servers,
  members,
  invites,
  presence,
  messages,
  reactions,
  threads,
  unreads,
  search,
  art,
  files,
  community,
  friends,
  keys,
  dms,
  forums,
  boards,
  events,
  polls,
  notes,
  calendar,
  discover,
  calls,
  pairing,
  outbound,
  linked,
  work,
  streams,
];
