import {
  accountSchema,
  attentionSchema,
  memberSchema,
  serverSchema,
  unreadSchema,
} from "@bandstand/protocol";
import { runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "./Profile";

const KEY = "latest";

const snapshotSchema = z.object({
  user: accountSchema.optional(),
  servers: z.array(serverSchema),
  memberships: z.array(memberSchema),
  unreads: z.array(unreadSchema),
  attention: attentionSchema,
});

/** What `ready` would say now, as far as this device knows. */
export function takeSnapshot(profile: Profile): z.infer<typeof snapshotSchema> {
  const { account, servers, unreads } = profile;
  return {
    user: account,
    servers: servers.all.map((server) => server.info),
    memberships: servers.all.map((server) => server.me),
    unreads: unreads.all,
    attention: unreads.attention,
  };
}

/** Restores the rail and its badges for a start without a network, and keeps them stored. */
export async function keepSnapshot(profile: Profile): Promise<void> {
  const shelf = profile.shelf("snapshot", snapshotSchema);
  const stored = await shelf.get(KEY);
  if (stored) {
    runInAction(() => {
      if (stored.user && !profile.account) profile.setAccount(stored.user);
      profile.servers.replace(stored);
      profile.unreads.replace(stored);
    });
  }
  profile.lifetime.keepSaved(
    () => takeSnapshot(profile),
    (snapshot) => shelf.put(KEY, snapshot),
  );
}
