import type { Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { refuse } from "../failures";
import { CACHE_FOR_EVER } from "../http/web-app";
import {
  pictureKey,
  storePicture,
  sweepPictures,
  UNUSED_LIFE_MS,
} from "./pictures";
import { readUpload, toSquareWebp } from "./square";

const UPLOADS: Rate = { count: 60, periodMs: 3_600_000, burst: 30 };

export const pictures: Feature = {
  register(app) {
    const { files } = app.services;

    app.route("uploadPicture", async ({ userId, request }) => {
      await app.limit(`pictures:${userId}`, UPLOADS);
      const webp = await toSquareWebp(await readUpload(request));
      return { url: await storePicture(app, webp) };
    });
    app.route("getPicture", async ({ input, reply }) => {
      const picture = await files.get(pictureKey(input.pictureId));
      reply.type("image/webp").header("cache-control", CACHE_FOR_EVER);
      return picture ?? refuse("not_found");
    });

    app.hooks.add("picturesInUse", ({ db }, urls) =>
      db
        .selectFrom("users")
        .select("avatarUrl as url")
        .where("avatarUrl", "in", urls)
        .execute(),
    );
    app.jobs.every("pictures.sweep", UNUSED_LIFE_MS, () => sweepPictures(app));
    app.jobs.handle("pictures.erase", async ({ ids }) => {
      for (const id of ids) await files.delete(pictureKey(id));
    });
  },
};
