export const RETURN_TO: "phone" | "pc" = "pc";

/** Leaves for a provider's consent page, which sends the browser back to Integrations. */
export function grantAccess(url: string): Promise<void> {
  location.assign(url);
  return Promise.resolve();
}
