/** A host as people say it. Plain http stays in view, as a warning. */
export function hostLabel(host: string): string {
  return host.replace(/^https:\/\//, "");
}
