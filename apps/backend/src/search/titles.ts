import { OPENING_SEQ } from "@bandstand/protocol";
import { sql } from "kysely";

// The title of a post or thread is searched as part of its first message.
const opening = sql.lit(OPENING_SEQ);

/** The title that goes with the message `m`, if any. */
export const TITLE = sql<string | null>`
  case when m.seq = ${opening} then (select title from threads where id = m."conversationId") end`;

/** In a trigger on `threads`: the message that the row's title goes with. */
export const TITLED_MESSAGE = sql`messages where "conversationId" = new.id and seq = ${opening}`;
