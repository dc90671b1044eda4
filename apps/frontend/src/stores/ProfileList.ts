import { z } from "zod";
import { profileEntrySchema } from "./Profile";
import type { Services } from "./services";
import { Shelf } from "./storage/Shelf";

const KEY = "profiles";

const listSchema = z.object({
  signedIn: z.array(profileEntrySchema),
  /** Sessions that the host ended. Signing in again finds their outbox and keys. */
  lapsed: z.array(profileEntrySchema),
  activeId: z.string().optional(),
});
export type StoredProfiles = z.infer<typeof listSchema>;

/** The stored list of profiles, which all tabs share. */
export class ProfileList {
  private readonly shelf: Shelf<StoredProfiles>;

  constructor(private readonly services: Services) {
    this.shelf = new Shelf(services.preferences, "", listSchema);
  }

  async read(): Promise<StoredProfiles> {
    return (await this.shelf.get(KEY)) ?? { signedIn: [], lapsed: [] };
  }

  /** Starts from what is stored, so that it undoes nothing that another tab did. */
  change(
    edit: (list: StoredProfiles) => Partial<StoredProfiles>,
  ): Promise<void> {
    return this.services.withLock(KEY, async () => {
      const list = await this.read();
      await this.shelf.put(KEY, listSchema.parse({ ...list, ...edit(list) }));
    });
  }
}
