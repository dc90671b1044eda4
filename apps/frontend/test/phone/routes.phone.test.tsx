import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp";
import { router } from "expo-router";
import { DEMO_RECOVERY_KEY } from "../../../../dev/host/src/demo/recovery-key";
import { t } from "../../src/i18n";
import { quietCalls } from "../calls";
import { ROUTES } from "../routes";
import { paperRtc } from "../rtc";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const mockPhone = { x: 0, y: 0, width: 390, height: 844 };
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => mockPhone,
  measureFirstChildLayout: () => mockPhone,
  measureItemLayout: () => ({ ...mockPhone, height: 100 }),
}));

const DEV_HOST = join(__dirname, "../../../../dev/host");
const TICK_MS = 10;
const MOST_TICKS = 2000;
/** Where a phone goes instead. */
const LEADS_HOME = ["reset-password"];
const SIGNED_OUT = ["sign-in", "sign-up"];

let host, tour;
beforeAll(async () => {
  host = fork("src/demo/tour-process.ts", {
    cwd: DEV_HOST,
    execArgv: ["--import", "tsx"],
  });
  [tour] = await once(host, "message");
});
afterAll(() => host.disconnect());

let unanswered = 0;
// The preset replaces the global fetch and WebSocket, and would pick the browser's build of ws.
const { WebSocket } = jest.requireActual(
  join(
    require.resolve("ws/package.json", { paths: [DEV_HOST] }),
    "../index.js",
  ),
);
const online = {
  async fetch(url, { method, headers, body }) {
    unanswered++;
    const sent = request(url, { method, headers, agent: false }).end(body);
    const [answer] = await once(sent, "response");
    const said = await text(answer).finally(() => unanswered--);
    return { status: answer.statusCode, text: async () => said };
  },
  openSocket: (url) => new WebSocket(url),
  watchNetwork(listener) {
    listener(true);
    return () => undefined;
  },
};

const nodesOf = (node) => [node, ...(node.children ?? []).flatMap(nodesOf)];
const drawn = () => [screen.toJSON() ?? []].flat().flatMap(nodesOf);
const isWords = (node) => typeof node === "string";

/** Lets the host's real time and the app's fake time pass together. */
async function until(isSo) {
  for (let tick = 0; tick < MOST_TICKS; tick++) {
    await sleep(TICK_MS);
    await act(async () => jest.advanceTimersByTime(TICK_MS));
    if (isSo()) return;
  }
  throw new Error(`Never true: ${isSo}`);
}

/** Nothing is laid out under Node, and a timeline draws no rows until it is. */
function layOutLists() {
  for (const { type, props } of drawn()) {
    if (type === "RCTScrollView")
      act(
        () =>
          void props.onLayout?.({
            nativeEvent: { layout: mockPhone },
            persist: jest.fn(),
          }),
      );
  }
}

test("every route draws a lived-in account", async () => {
  expect(Object.keys(tour.screens).sort()).toEqual(ROUTES);

  const faults = [];
  let place = "start";
  jest.spyOn(console, "error").mockImplementation((...words) => {
    // A real host answers when it likes, not inside act().
    if (!/\bact\(/.test(words[0]))
      faults.push(
        `${place}: ${words
          .map((w) => w?.stack ?? w)
          .join(" ")
          .slice(0, 900)}`,
      );
  });
  // Lists warn that they cannot scroll, as nothing here has a size.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const { device, address } = await renderApp(
    "bandstand://",
    {},
    { ...online, rtc: paperRtc(), calls: quietCalls() },
  );
  await until(() => screen.queryByLabelText("Host"));

  async function visit(route) {
    for (const [name, path] of Object.entries(tour.screens[route])) {
      place = name;
      act(() => router.replace(path));
      await until(() => unanswered === 0);
      layOutLists();
      await until(() => unanswered === 0);

      const words = drawn().filter(isWords);
      // A phone crashes on words outside a Text, where a browser shows them.
      const loose = drawn()
        .filter(({ type }) => type !== "Text")
        .flatMap(({ children }) => children?.filter(isWords) ?? []);
      expect({ name, faults, loose }).toEqual({ name, faults: [], loose: [] });
      expect(words).not.toEqual([]);
      expect(words).not.toContain(t("shell:crash.title"));
      expect(address()).toBe(
        LEADS_HOME.includes(route) ? "/" : path.split("?")[0],
      );
    }
  }

  for (const route of SIGNED_OUT) await visit(route);
  const session = await device.apiFor(tour.url).login(tour.login);
  await Promise.all([
    device.adopt(tour.url, session),
    until(() => device.active?.keys.status === "unlinked"),
  ]);
  const { keys } = device.active;
  await Promise.all([
    keys.recover(DEMO_RECOVERY_KEY),
    until(() => keys.status === "linked"),
  ]);
  for (const route of ROUTES) {
    if (!SIGNED_OUT.includes(route)) await visit(route);
  }
}, 900_000);
