import { GIB, type Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { attachmentsPart } from "./attach";
import { eraseLooseBlobs } from "./blobs";
import { accessOwnFile, deleteAbandonedFiles, deleteFile } from "./files";
import { listFiles } from "./list";
import { holderOf, issuePasses } from "./passes";
import { serveFile } from "./serve";
import { storageOf, storageSettings } from "./storage";
import { uploadFile, uploadPreview } from "./upload";

const UPLOADS: Rate = { count: 120, periodMs: 60_000, burst: 200 };
const SWEEP_EVERY_MS = 60 * 60 * 1000;

export const files: Feature = {
  settings: storageSettings,
  register(app) {
    const quotaBytes = Math.round(app.settings.PAID_QUOTA_GB * GIB);
    app.hooks.add("entitlements", { paid: { quotaBytes } });
    app.hooks.add("messagePart", attachmentsPart);

    app.route("uploadFile", async (call) => {
      await app.limit(`uploads:${call.userId}`, UPLOADS);
      return uploadFile(app, call);
    });
    app.route("uploadPreview", async (call) => {
      await app.limit(`uploads:${call.userId}`, UPLOADS);
      return uploadPreview(app, call);
    });
    app.route("getFile", ({ userId, input, reply }) =>
      serveFile(app, userId, input, reply),
    );
    app.route("signFiles", ({ deviceId, input }) =>
      issuePasses(app, deviceId, input.fileIds),
    );
    app.route("getSignedFile", async ({ input, reply }) => {
      const userId = await holderOf(app, input.fileId, input.pass);
      reply.header("cache-control", "private, max-age=3600");
      return serveFile(app, userId, input, reply);
    });
    app.route("listFiles", ({ userId, input }) =>
      listFiles(app, userId, input),
    );
    app.route("getStorage", ({ userId }) => storageOf(app, userId));
    app.route("deleteFile", ({ userId, input }) =>
      app.write(async (tx) =>
        deleteFile(tx, await accessOwnFile(tx, userId, input.fileId)),
      ),
    );

    app.jobs.handle("blobs.erase", () => eraseLooseBlobs(app));
    app.jobs.every("files.sweep", SWEEP_EVERY_MS, async () => {
      await app.write(deleteAbandonedFiles);
      await eraseLooseBlobs(app);
    });
  },
};
