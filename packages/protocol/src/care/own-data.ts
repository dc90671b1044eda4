import { z } from "zod";
import { currentPassword, providerToken } from "../auth";
import { bytesAnswer, noAnswer, noInput, route } from "../route";
import { id } from "../values";

export const ownDataRoutes = {
  prepareExport: route({
    method: "POST",
    path: "/me/export",
    summary:
      "A path on the host that gives the caller's archive for five minutes",
    input: noInput,
    answer: z.object({ path: z.string().regex(/^\/api\/exports\/[\w-]+$/) }),
  }),
  downloadExport: route({
    method: "GET",
    path: "/exports/:ticket",
    summary: "Someone's own data, as a ZIP archive",
    openTo: "anyone",
    input: z.object({ ticket: z.string() }),
    answer: bytesAnswer,
  }),
  deleteAccount: route({
    method: "POST",
    path: "/me/deletion",
    summary:
      "Sign the caller out everywhere and purge their account. Takes a password, or a fresh provider token",
    input: z.object({ password: currentPassword, providerToken }).partial(),
    answer: noAnswer,
  }),
  wasDeleted: route({
    method: "GET",
    path: "/deletions/:userId",
    summary:
      "For a device that finds itself signed out: whether to clear what it kept",
    openTo: "anyone",
    input: z.object({ userId: id }),
    answer: z.object({ deleted: z.boolean() }),
  }),
};
