/** The shell draws a server's channels and threads itself, so that they stay mounted side by side. */
export default function ServerRoute() {
  return null;
}
