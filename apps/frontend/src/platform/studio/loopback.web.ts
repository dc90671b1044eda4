/** A page served over HTTPS needs leave to reach a program on this computer. */
export function isLoopbackDenied(): Promise<boolean> {
  return navigator.permissions
    .query({ name: "loopback-network" as PermissionName })
    .then(
      ({ state }) => state === "denied",
      // A browser that has not heard of the permission does not ask for it.
      () => false,
    );
}
