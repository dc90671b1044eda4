import { join } from "node:path";
import { uniqueLogin } from "@bandstand/dev-host";
import { say } from "../support/chat";
import { expect, gather, signIn, test } from "../support/fixtures";
import { REPOSITORY } from "../support/host";
import {
  button,
  heading,
  introduce,
  makeAccount,
  showList,
} from "../support/shell";

test(
  "signing up in two steps ends at Home's empty state",
  { tag: "@check-01" },
  async ({ newDevice }) => {
    const page = await newDevice();
    const login = uniqueLogin("Maya");
    await page.goto("/");
    await page.getByRole("link", { name: "Create an account" }).click();
    await expect(page.getByLabel("Step 1 of 2")).toBeVisible();
    await makeAccount(page, login);

    await expect(page.getByLabel("Step 2 of 2")).toBeVisible();
    await expect(button(page, "Language: English")).toBeVisible();
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose a picture").click();
    await (
      await chooser
    ).setFiles(join(REPOSITORY, "apps/frontend/assets/icon.png"));
    await expect(button(page, "Remove")).toBeVisible();
    await introduce(page, login);

    const emptyState = heading(page, "Join or create a server").locator("..");
    await expect(
      emptyState.getByRole("button", { name: "Create server" }),
    ).toBeVisible();
    const own = page.getByRole("button", { name: "Your status and account" });
    await expect(own).toContainText(`@${login.username}`);
    await expect(own.locator("img")).toHaveAttribute(
      "src",
      /\/api\/pictures\//,
    );
    await emptyState.getByRole("button", { name: "Discover" }).click();
    await expect(page).toHaveURL("/discover");
  },
);

test(
  "sign-up refuses bad input, keeps what was typed, and resumes when it is left",
  { tag: "@chat" },
  async ({ newDevice, newUser }) => {
    const earlier = await newUser("Omar");
    const login = uniqueLogin("Maya");
    const page = await newDevice();
    await page.goto("/sign-up");
    await makeAccount(page, { ...login, email: "maya", password: "short" });
    await expect(page.getByRole("alert")).toHaveText([
      /Enter an email address/,
      /8 to 256 characters/,
    ]);
    await makeAccount(page, {
      ...login,
      email: earlier.login.email.toUpperCase(),
    });
    await expect(page.getByRole("alert")).toHaveText(/already has an account/);

    await page.context().setOffline(true);
    await makeAccount(page, login);
    await expect(page.getByRole("alert")).toHaveText("You're offline");
    await expect(page.getByLabel("Email")).toHaveValue(login.email);
    await page.context().setOffline(false);
    await button(page, "Continue").click();
    await expect(heading(page, "Introduce yourself")).toBeVisible();

    await page.goto("/");
    await expect(heading(page, "Introduce yourself")).toBeVisible();
    const elsewhere = await newDevice();
    await elsewhere.goto("/");
    await signIn(elsewhere, login);
    await elsewhere
      .getByLabel("Username")
      .fill(`@${earlier.login.username.toUpperCase()}`);
    await expect(elsewhere.getByRole("alert")).toHaveText(
      "That username is taken.",
    );
    await elsewhere.getByLabel("Username").fill("two words");
    await expect(elsewhere.getByRole("alert")).toHaveText(/Use letters a to z/);
    await elsewhere.getByLabel("Username").fill("ab");
    await button(elsewhere, "Finish").click();
    await expect(elsewhere.getByRole("alert")).toHaveText([
      /3 to 32 characters/,
      /display name has 1 to 64/,
    ]);
    await introduce(elsewhere, login);
    await expect(heading(elsewhere, "Join or create a server")).toBeVisible();
  },
);

test(
  "sign-in leads only to the app's own addresses, and sign-out leaves nothing for the next person",
  { tag: "@chat" },
  async ({ newDevice, newUser }) => {
    const [maya, omar] = [await newUser("Maya"), await newUser("Omar")];
    const { path } = await gather(maya);
    const page = await newDevice();
    await page.goto("/sign-in?next=//elsewhere.invalid/");
    await page.getByLabel("Email").fill(maya.login.email);
    await page.keyboard.press("Enter");
    await page.keyboard.type("not the password\n");
    await expect(page.getByRole("alert")).toHaveText(
      "Wrong email or password.",
    );
    await signIn(page, maya.login);
    await expect(page).toHaveURL("/");

    // A page that loads just as the worker takes over is left without it.
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.goto(path);
    await expect(page.getByText("Welcome to")).toBeVisible();
    await page.context().setOffline(true);
    await say(page, "Not sent yet");
    await showList(page);
    await button(page, "Settings").click();
    await button(page, "Sign out").click();
    const question = page.getByRole("dialog", { name: "Sign out of" });
    await expect(question).toContainText("1 message hasn't been sent");
    await question.getByRole("button", { name: "Sign out" }).click();
    await expect(page).toHaveURL("/sign-in");

    await page.context().setOffline(false);
    await signIn(page, omar.login);
    await expect(heading(page, "Join or create a server")).toBeVisible();
    await expect(page).toHaveURL("/");
  },
);
