import { z } from "zod";
import { route } from "../route";
import { serverSchema } from "../servers";
import { queryInteger } from "../values";

export const DISCOVER_CATEGORIES = [
  "gaming",
  "music",
  "art",
  "technology",
  "learning",
  "outdoors",
  "food",
  "entertainment",
  "local",
] as const;
export const discoverCategory = z.enum(DISCOVER_CATEGORIES);
export type DiscoverCategory = z.infer<typeof discoverCategory>;

/** What someone who has not joined may know of a public server. */
const listingSchema = serverSchema
  .pick({
    id: true,
    name: true,
    description: true,
    iconUrl: true,
    category: true,
    joinsPaused: true,
    memberCount: true,
  })
  .extend({ onlineCount: z.int() });
export type Listing = z.infer<typeof listingSchema>;

export const discoverRoutes = {
  discoverServers: route({
    method: "GET",
    path: "/discover",
    summary: "A page of public servers, largest first",
    input: z.object({
      /** Words that must all be in the name or the description. */
      q: z.string().max(100).optional(),
      category: discoverCategory.optional(),
      cursor: z.string().max(200).optional(),
      limit: queryInteger.min(1).max(60).default(24),
    }),
    answer: z.object({
      servers: z.array(listingSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
};
