import { randomUUID } from "node:crypto";
import { Server, Socket } from "node:net";
import { inspect } from "node:util";
import { ScriptedUser, uniqueLogin } from "@bandstand/dev-host";
import { bytesAnswer, COMMANDS, ROUTES } from "@bandstand/protocol";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { hashPassword } from "../../src/accounts/passwords";
import { startSession } from "../../src/accounts/sessions";
import { createUser, updateAccount } from "../../src/accounts/users";
import { chunksOf } from "../../src/collections";
import { entries, setScene, type Host } from "../guards/scene";
import { ManualClock, startHost } from "../helpers";
import { everyRow } from "../rows";
import { spoiledInputs } from "./values";

const SEED = Number(process.env.TEST_SEED ?? 1);
const CASES_PER_FIELD = 4;
/** Few enough that comparing every row stays quick. */
const ENTRIES_PER_HOST = 8;
/** A 500, no answer in time, and an answer that is not the declared one. */
const FAULTS = ["internal", "offline", "unexpected_answer"];

/** Some routes call outside services. Here they can reach only what the test itself started. */
function sealOff() {
  const listen = vi.spyOn(Server.prototype, "listen");
  const { connect } = Socket.prototype;
  vi.spyOn(Socket.prototype, "connect").mockImplementation(function (...args) {
    const [first, second] = args.flat();
    const { host = second, port = first } = first;
    const own = listen.mock.contexts.map((server) => server.address()?.port);
    own.push(Number(URL.parse(process.env.TEST_POSTGRES_URL)?.port));
    if (host !== "127.0.0.1" || !own.includes(Number(port)))
      throw new Error("This test has no network");
    return connect.apply(this, args);
  });
  onTestFinished(() => void vi.restoreAllMocks());
  return { resolver: () => Promise.reject(new Error("This test has no DNS")) };
}

const password = randomUUID();
const passwordHash = await hashPassword(password);

/** They share a password, since hashing each would take most of the test's time. */
async function quickPerson({ app, url }: Host, name: string) {
  const login = { ...uniqueLogin(name), password };
  const session = await app.write(async (tx) => {
    const id = await createUser(tx, { email: login.email, passwordHash });
    await updateAccount(tx, id, { username: login.username });
    return startSession(tx, id);
  });
  const user = new ScriptedUser(url, login, session);
  await user.connect();
  return user;
}

async function storedOnceIdle(host: Host) {
  const busy = host.db
    .selectFrom("jobs")
    .select("id")
    .where((eb) => eb("runAt", "<=", host.app.now).or("claim", "is not", null));
  await expect.poll(() => busy.execute()).toEqual([]);
  const { blobs, ...rows } = await everyRow(host);
  // A refused upload leaves the note from which a sweep would find its bytes.
  return JSON.stringify([rows, blobs.filter(({ heldUntil }) => !heldUntil)]);
}

async function faultsOf(host: Host, name: string, guard) {
  const { scene } = await setScene(host);
  const caller = scene[guard.caller ?? "owner"];
  const { owner, author, ...places } = scene;
  const known = {
    ...places,
    userId: author.id,
    conversationId: scene.channelId,
    ...(await guard.input?.(scene)),
  };
  const ids = [randomUUID(), owner.id, author.id, ...Object.values(places)];
  const route = ROUTES[name];
  const declared = route?.input ?? COMMANDS.get(name);
  const whole = (await guard.file?.()) ?? new Blob(["GIF89a"]);
  const files = [new Blob([]), whole.slice(0, whole.size >> 1), whole];
  const { inputs, fieldCount } = spoiledInputs(declared, known, ids);
  const numRuns = fieldCount * CASES_PER_FIELD + 2;

  const faults = [];
  let before = await storedOnceIdle(host);
  for (const [run, input] of fc
    .sample(inputs, { seed: SEED, numRuns })
    .entries()) {
    const file = route?.upload && files[run % files.length];
    const call = async () =>
      route ? caller.api[name](input, { file }) : caller.request(input);
    const error = await call().then(
      () => undefined,
      (error) => error,
    );
    // Half a surrogate pair cannot be put in an address.
    if (error instanceof URIError) continue;

    const note = (fault) =>
      faults.push(
        `${name}: ${fault} for ${inspect(input, { maxStringLength: 40, breakLength: Infinity })}`,
      );
    const isBytes =
      route?.answer === bytesAnswer && error?.code === "unexpected_answer";
    if (error && !isBytes && (!error.code || FAULTS.includes(error.code)))
      note(error.code ?? error);
    if (error && run < numRuns - 1 && !declared.safeParse(input).success)
      continue;

    const after = await storedOnceIdle(host);
    if (error && after !== before) note(`wrote, then gave ${error.code}`);
    before = after;
  }
  return faults;
}

test.each(
  [...chunksOf(entries, ENTRIES_PER_HOST)].map((some) => [
    some.map(([name]) => name).join(", "),
    some,
  ]),
)("no input gives a 500, a hang or a partial write: %s", async (_, some) => {
  const host = await startHost({
    clock: new ManualClock(),
    services: sealOff(),
    settings: { OUTBOUND_ALLOW: "127.0.0.1" },
  });
  host.person = (name) => quickPerson(host, name);
  const faults = [];
  for (const [name, guard] of some)
    faults.push(...(await faultsOf(host, name, guard)));
  expect(faults).toEqual([]);
});
