import { execFileSync } from "node:child_process";
import { createHash, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { messageRow, say } from "../support/chat";
import { findChromium, findProgram, QUIET_FLAGS } from "../support/chromium";
import { expect, gather, signIn } from "../support/fixtures";
import { Host, REPOSITORY } from "../support/host";
import { OWN_ADDRESS } from "../support/network";
import { signUpAt, test } from "./operating";
import { Program } from "./Program";

async function makeCertificate(folder: string) {
  const TLS_CERT_FILE = join(folder, "cert.pem");
  const TLS_KEY_FILE = join(folder, "key.pem");
  const request = "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test";
  execFileSync(
    findProgram("openssl"),
    [...request.split(" "), "-out", TLS_CERT_FILE, "-keyout", TLS_KEY_FILE],
    { stdio: "pipe" },
  );
  const { publicKey } = new X509Certificate(await readFile(TLS_CERT_FILE));
  const fingerprint = createHash("sha256")
    .update(publicKey.export({ type: "spki", format: "der" }))
    .digest("base64");
  return { fingerprint, TLS_CERT_FILE, TLS_KEY_FILE };
}

test(
  "a network address is refused in the clear, and two people chat on it over https and wss",
  { tag: "@tls" },
  async ({ afterwards }) => {
    const host = await Host.launch();
    afterwards(() => host.destroy());
    const people = [await signUpAt(host, "Ada"), await signUpAt(host, "Ben")];
    const { path } = await gather(people[0], people[1]);
    await host.stop();

    function serve(settings = {}) {
      const main = join(REPOSITORY, "apps/backend/dist/main.js");
      const program = new Program("node", [main], {
        ...host.env,
        HOST: OWN_ADDRESS,
        ...settings,
      });
      afterwards(() => program.stop());
      return program;
    }
    const plain = serve();
    expect(await once(plain.process, "close")).toEqual([1, null]);
    expect(plain.log).toContain("without TLS");

    const { fingerprint, ...files } = await makeCertificate(host.dataDir);
    const port = Number(host.env.PORT);
    await serve(files).listening(port, OWN_ADDRESS);
    const browser = await chromium.launch({
      executablePath: findChromium(),
      args: [
        ...QUIET_FLAGS,
        `--ignore-certificate-errors-spki-list=${fingerprint}`,
      ],
    });
    afterwards(() => browser.close());

    const sockets = new Set();
    const [ada, ben] = await Promise.all(
      people.map(async ({ login }) => {
        const page = await browser.newPage({ ignoreHTTPSErrors: true });
        page.on("websocket", (socket) => sockets.add(socket.url()));
        const answer = await page.goto(`https://${OWN_ADDRESS}:${port}${path}`);
        expect(answer.headers()).toHaveProperty("strict-transport-security");
        await signIn(page, login);
        return page;
      }),
    );
    await say(ada, "Is this line safe?");
    await expect(messageRow(ben, "Is this line safe?")).toBeVisible();
    await say(ben, "It is encrypted.");
    await expect(messageRow(ada, "It is encrypted.")).toBeVisible();
    expect([...sockets]).toEqual([`wss://${OWN_ADDRESS}:${port}/api/socket`]);
  },
);
