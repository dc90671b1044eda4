import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { freePort } from "@bandstand/dev-host";
import { expect } from "@playwright/test";
import { findProgram } from "../support/chromium";
import { Program } from "./Program";

const LOOPBACK = "127.0.0.1";
const PATIENTLY = { timeout: 90_000, intervals: [250] };

const makeFolder = () => mkdtemp(join(tmpdir(), "bandstand-engine-"));

export async function startPostgres(...options: string[]) {
  const [folder, port] = [await makeFolder(), await freePort()];
  const bin = String(
    execFileSync(findProgram("pg_config"), ["--bindir"]),
  ).trim();
  // PostgreSQL will not run as root, which the tests are in their namespace.
  const asUser = (name) => [
    "--map-user=1",
    "--map-group=1",
    join(bin, name),
    "-D",
    folder,
  ];
  execFileSync("unshare", [
    ...asUser("initdb"),
    ...["--username=bandstand", "--auth=trust", "--encoding=UTF8", "--no-sync"],
    // A language's order, as most installations have.
    ...["--locale-provider=icu", "--icu-locale=en", "--locale=C"],
  ]);
  const program = new Program("unshare", [
    ...asUser("postgres"),
    ...["-h", LOOPBACK, "-p", `${port}`, "-k", "", ...options],
  ]);
  await expect.poll(() => program.log, PATIENTLY).toContain("ready to accept");
  return {
    url: (database: string) =>
      `postgres://bandstand@${LOOPBACK}:${port}/${database}`,
    program,
    stop: () =>
      program.stop("SIGINT").then(() => rm(folder, { recursive: true })),
  };
}

export async function startRedis() {
  const port = await freePort();
  const args = ["--bind", LOOPBACK, "--port", `${port}`, "--save", ""];
  const start = () => new Program("redis-server", args).listening(port);
  let program = await start();
  return {
    url: `redis://${LOOPBACK}:${port}`,
    stop: () => program.stop(),
    /** It comes back empty. */
    start: async () => void (program = await start()),
  };
}

export async function startS3() {
  const folder = await makeFolder();
  const credentials = {
    accessKeyId: "bandstand",
    secretAccessKey: randomBytes(16).toString("hex"),
  };
  const port = await freePort();
  const ports = [`-s3.port=${port}`, "-s3.port.iceberg=0"];
  for (const part of ["master", "volume", "filer", "s3"]) {
    if (part !== "s3") ports.push(`-${part}.port=${await freePort()}`);
    ports.push(`-${part}.port.grpc=${await freePort()}`);
  }
  const program = new Program(
    "weed",
    [
      ...[
        "-logtostderr",
        "server",
        "-s3",
        `-ip=${LOOPBACK}`,
        `-dir=${folder}`,
        ...ports,
      ],
      ...[
        "-master.telemetry=false",
        "-master.volumeSizeLimitMB=64",
        "-volume.max=32",
      ],
      `-filer.localSocket=${folder}/filer.sock`,
      `-s3.localSocket=${folder}/s3.sock`,
    ],
    {
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
  );
  const stop = () => program.stop().then(() => rm(folder, { recursive: true }));
  const endpoint = `http://${LOOPBACK}:${port}`;
  const client = new S3({
    endpoint,
    credentials,
    region: "us-east-1",
    defaultsMode: "standard",
    forcePathStyle: true,
  });
  try {
    await program.listening(port);
    await expect(() => client.createBucket({ Bucket: "files" })).toPass(
      PATIENTLY,
    );
  } catch (error) {
    await stop();
    throw error;
  }
  const settings = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: "files",
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { settings, stop };
}
