import { randomUUID } from "node:crypto";
import { CAMERA_PAGE_RATE, type Description } from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toDevice } from "../realtime/topics";
import { hashToken, randomToken } from "../Secrets";
import type { Exchange } from "./Exchange";

const ANSWER_WITHIN_MS = 8000;
const LOOK_EVERY_MS = 100;

const answersOf = (desktopId: string): string => `camera-page:${desktopId}`;

async function revoke(tx: Tx, desktopId: string): Promise<void> {
  await tx.db
    .deleteFrom("cameraPages")
    .where("desktopId", "=", desktopId)
    .execute();
  tx.announce(toDevice(desktopId), { type: "cameraPage.revoked" });
}

/** The desktop may answer on another node, so its answer comes through shared state. */
async function answerTo(
  { services, clock }: App,
  desktopId: string,
  viewId: string,
): Promise<Description> {
  for (let waited = 0; waited < ANSWER_WITHIN_MS; waited += LOOK_EVERY_MS) {
    await new Promise<void>((resolve) => clock.after(LOOK_EVERY_MS, resolve));
    const answer = await services.state.take(answersOf(desktopId), viewId);
    if (answer) return JSON.parse(answer) as Description;
  }
  return refuse("desktop_lost");
}

/** A page for OBS, which has no account. Its token opens one desktop's phone camera, and nothing else. */
export function serveCameraPage(app: App, exchange: Exchange): void {
  const findPage = (by: "desktopId" | "tokenHash", value: string) =>
    app.db
      .selectFrom("cameraPages")
      .selectAll()
      .where(by, "=", value)
      .executeTakeFirst();

  app.route("getCameraPage", async ({ deviceId }) => {
    const page = await findPage("desktopId", deviceId);
    return { createdAt: page ? new Date(page.createdAt).toISOString() : null };
  });

  app.route("createCameraPage", ({ deviceId: desktopId }) =>
    app.write(async (tx) => {
      const token = randomToken();
      await revoke(tx, desktopId);
      await tx.db
        .insertInto("cameraPages")
        .values({ tokenHash: hashToken(token), desktopId, createdAt: tx.now })
        .execute();
      return { token };
    }),
  );

  app.route("revokeCameraPage", ({ deviceId }) =>
    app.write((tx) => revoke(tx, deviceId)),
  );

  app.route("watchCameraPage", async ({ input: { token, offer } }) => {
    const { desktopId } =
      (await findPage("tokenHash", hashToken(token))) ??
      refuse("camera_page_revoked");
    await app.limit(`camera-page-views:${desktopId}`, CAMERA_PAGE_RATE);
    const viewId = randomUUID();
    const type = "cameraPage.offer";
    await exchange.tellStudio(desktopId, { type, viewId, offer });
    return { answer: await answerTo(app, desktopId, viewId) };
  });

  app.command("cameraPage.answer", async ({ deviceId, input }) => {
    await app.limit(`camera-page-answers:${deviceId}`, CAMERA_PAGE_RATE);
    await app.services.state.set(
      answersOf(deviceId),
      input.viewId,
      JSON.stringify(input.answer),
      ANSWER_WITHIN_MS,
    );
  });
}
