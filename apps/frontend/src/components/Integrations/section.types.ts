import type { RouteAnswer } from "@bandstand/protocol";

/** Every section gets all of the accounts, and shows those of its own providers. */
export interface SectionProps extends RouteAnswer<"listLinkedAccounts"> {
  /** Starts the OAuth round trip, which links an account or renews its link. */
  authorize: (provider: string) => Promise<void>;
}
