import { expect, test } from "vitest";
import { fetchAs, storedBlobs, upload } from "../../test/files";
import { expectRefusal, startCommunity } from "../../test/helpers";
import { letterF, PDF } from "../../test/samples";

test("a message carries up to ten files in order, and needs no text", async () => {
  const { ada, ben, general } = await startCommunity();
  const files = await Promise.all(
    Array.from({ length: 11 }, (_, n) => upload(ada, PDF, `${n}.pdf`)),
  );
  const ids = files.reverse().map(({ id }) => id);

  await expectRefusal(
    ada.say(general, "", { attachmentIds: ids }),
    "invalid_request",
  );
  await ada.say(general, "", { attachmentIds: ids.slice(1) });
  const { messages } = await ben.api.listMessages({ conversationId: general });
  expect(messages.map(({ attachments }) => attachments)).toEqual([
    files.slice(1),
  ]);
  expect((await ben.hears("message.new")).message.attachments).toEqual(
    files.slice(1),
  );
});

test("a file goes into one message of its owner's, and a refusal costs its neighbours nothing", async () => {
  const { ada, ben, general } = await startCommunity();
  const [sent, fresh] = [await upload(ada), await upload(ada)];
  const sealed = await upload(ada, PDF, "x", { as: "sealed" });
  await ada.say(general, "first", { attachmentIds: [sent.id] });
  const refused = (user, ...files) =>
    expectRefusal(
      user.say(general, "no", { attachmentIds: files.map(({ id }) => id) }),
      "attachment_unknown",
    );

  await Promise.all([
    refused(ben, fresh),
    refused(ada, fresh, sent),
    refused(ada, fresh, fresh),
    refused(ada, sealed),
    ada.say(general, "second", { attachmentIds: [fresh.id] }),
  ]);
  const { messages } = await ben.api.listMessages({ conversationId: general });
  expect(messages.map(({ body }) => body)).toEqual(["first", "second"]);
});

test("deleting a file frees its quota and leaves a note in its message", async () => {
  const { host, ada, ben, general } = await startCommunity();
  const { id: fileId, url } = await upload(ada, PDF, "blue heron.pdf");
  const { id: messageId } = await ada.say(general, "", {
    attachmentIds: [fileId],
  });
  await expectRefusal(ben.api.deleteFile({ fileId }), "not_found");
  await ada.api.deleteFile({ fileId });

  const { message } = await ben.hears("message.update");
  expect(message.attachments).toMatchObject([{ id: fileId, removed: true }]);
  expect(JSON.stringify(message)).not.toContain("heron");
  expect((await fetchAs(ben, url)).status).toBe(404);
  await ada.hears("storage.update", ({ usedBytes }) => usedBytes === 0);
  await expect.poll(() => storedBlobs(host)).toEqual([]);

  await upload(ben, PDF, "planted.pdf", { id: fileId });
  expect((await ada.api.getMessage({ messageId })).attachments).toEqual(
    message.attachments,
  );
});

test("deleting a message deletes its files", async () => {
  const { host, ada, ben, general } = await startCommunity();
  const { id } = await ben.say(general, "", {
    attachmentIds: [(await upload(ben)).id],
  });
  await ada.api.deleteMessage({ messageId: id });

  expect((await ben.api.listFiles()).files).toEqual([]);
  await expect.poll(() => storedBlobs(host)).toEqual([]);
});

test("the list of uploads pages in each order, and filters by kind and name", async () => {
  const { ada, ben } = await startCommunity();
  await upload(ada, Buffer.alloc(10), "Café 50%.txt");
  await upload(ada, await letterF(1), "f.jpg");
  await upload(ada, Buffer.alloc(20), "agenda.txt");
  await upload(ben);
  const names = async (input) => {
    const { files, nextCursor: cursor } = await ada.api.listFiles({
      ...input,
      limit: 2,
    });
    return [
      ...files.map(({ name }) => name[0]),
      ...(cursor ? await names({ ...input, cursor }) : []),
    ].join("");
  };

  expect(await names({})).toBe("afC");
  expect(await names({ order: "oldest" })).toBe("Cfa");
  expect(await names({ order: "largest" })).toBe("faC");
  expect(await names({ order: "name" })).toBe("aCf");
  expect(await names({ kind: "image" })).toBe("f");
  expect(await names({ q: " CAFE " })).toBe("C");
  expect(await names({ q: "%" })).toBe("C");
});

test("the list says where a file was posted, for as long as its owner can see there", async () => {
  const { ben, serverId, general } = await startCommunity();
  const { id: messageId } = await ben.say(general, "", {
    attachmentIds: [(await upload(ben)).id],
  });
  const location = async () => (await ben.api.listFiles()).files[0].location;
  const place = { messageId, conversationId: general };

  expect(await location()).toEqual({
    ...place,
    serverId,
    serverName: "Hiking Crew",
    channelName: "general",
    reachable: true,
  });
  await ben.api.leaveServer({ serverId });
  expect(await location()).toEqual({ ...place, reachable: false });
});
