import { ScriptedUser, uniqueLogin, type Login } from "@bandstand/dev-host";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { Host } from "./host";

export { expect };

interface Fixtures {
  /** A page in a browser context of its own, as a fresh install. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Someone new, signed up and connected through the API. */
  newUser: (name: string) => Promise<ScriptedUser>;
  /** Signs a user in on a new device, and opens a path there. */
  openAs: (
    user: ScriptedUser,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file that needs a host of its own. */
  hostSettings: Record<string, string>;
  host: Host;
}

export async function signIn(page: Page, { email, password }: Login) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Makes a public server that all of the users are in, owned by the first. */
export async function gather(owner: ScriptedUser, ...members: ScriptedUser[]) {
  const server = await owner.api.createServer({
    name: "Hiking Crew",
    isPublic: true,
  });
  for (const { api } of members) await api.joinServer({ serverId: server.id });
  const [general] = server.channels;
  return { server, general, path: `/servers/${server.id}/${general.id}` };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  hostSettings: [{}, { scope: "worker", option: true }],
  host: [
    async ({ hostSettings }, provide) => {
      const host = await Host.launch(hostSettings);
      await provide(host);
      await host.destroy();
    },
    { scope: "worker" },
  ],

  newDevice: async ({ browser, host }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({
        baseURL: host.url,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (fault) => faults.push(`${fault.error().stack}`));
      context.on("request", (request) => {
        const isOutside = /^https?:\/\/(?!127\.0\.0\.1|localhost)/;
        if (isOutside.test(request.url())) faults.push(request.url());
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, "uncaught errors, and requests to other hosts").toEqual([]);
  },

  newUser: async ({ host }, provide) => {
    const users: ScriptedUser[] = [];
    await provide(async (name) => {
      const user = await ScriptedUser.signUp(host.url, uniqueLogin(name));
      users.push(user);
      await user.connect();
      return user;
    });
    for (const user of users) user.disconnect();
  },

  openAs: async ({ newDevice }, provide) => {
    await provide(async (user, path, options) => {
      const page = await newDevice({ baseURL: user.host, ...options });
      // Signing in leads on to the address that was asked for.
      await page.goto(path ?? "/");
      await signIn(page, user.login);
      return page;
    });
  },
});
