import { parse } from "content-disposition";
import { expect, test } from "vitest";
import { bytesOf, fetchAs, upload } from "../../test/files";
import { HOUR_MS, ManualClock, startCommunity } from "../../test/helpers";
import { PDF } from "../../test/samples";

async function withSharedFile(options?) {
  const community = await startCommunity(options);
  const { host, ada, general } = community;
  const file = await upload(ada);
  await ada.say(general, "", { attachmentIds: [file.id] });

  const passOf = async (user) =>
    (await user.api.signFiles({ fileIds: [file.id] })).passes[file.id];
  const statusWith = async (pass: string, { url } = file) =>
    (await fetch(`${host.url}${url}/signed?pass=${pass}`)).status;
  return { ...community, file, passOf, statusWith };
}

test("only those who can view the conversation can fetch its files", async () => {
  const { host, ada, ben, serverId, file, passOf, statusWith } =
    await withSharedFile();
  const outsider = await host.person("Oz");
  const pass = await passOf(ben);

  expect(await bytesOf(ben, file.url)).toEqual(PDF);
  expect(await statusWith(pass)).toBe(200);
  expect((await fetch(host.url + file.url)).status).toBe(401);
  expect((await fetchAs(outsider, file.url)).status).toBe(404);
  expect(await statusWith(await passOf(outsider))).toBe(404);
  expect((await fetchAs(ben, (await upload(ada)).url)).status).toBe(404);

  await ben.api.leaveServer({ serverId });
  expect((await fetchAs(ben, file.url)).status).toBe(404);
  expect(await statusWith(pass)).toBe(404);
});

test("a pass opens one file, unaltered, until it expires or its device signs out", async () => {
  const clock = new ManualClock();
  const { ada, ben, passOf, statusWith } = await withSharedFile({ clock });
  const [adas, bens] = [await passOf(ada), await passOf(ben)];

  expect(await statusWith(adas, await upload(ada))).toBe(404);
  expect(await statusWith(adas.replace(".", ".9"))).toBe(404);
  await ben.api.logout();
  expect(await statusWith(bens)).toBe(404);

  clock.advance(HOUR_MS - 1);
  expect(await statusWith(adas)).toBe(200);
  clock.advance(HOUR_MS + 1);
  expect(await statusWith(adas)).toBe(404);
});

test("a player can ask for any range", async () => {
  const { ada } = await startCommunity();
  const { url } = await upload(ada, Buffer.from("0123456789"));
  const ask = async (range: string) => {
    const answer = await fetchAs(ada, url, { range });
    return [
      answer.status,
      answer.headers.get("content-range"),
      await answer.text(),
    ];
  };

  expect(await ask("bytes=2-4")).toEqual([206, "bytes 2-4/10", "234"]);
  expect(await ask("bytes=7-")).toEqual([206, "bytes 7-9/10", "789"]);
  expect(await ask("bytes=-2")).toEqual([206, "bytes 8-9/10", "89"]);
  expect(await ask("nonsense")).toEqual([200, null, "0123456789"]);
  expect(await ask("bytes=10-")).toEqual([
    416,
    "bytes */10",
    expect.stringContaining("range_invalid"),
  ]);
});

test.each([
  ["page.html", "<!doctype html><script>alert(1)</script>"],
  [
    "drawing.svg",
    '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
  ],
])("%s is a download and never a page", async (name, text) => {
  const { ada } = await startCommunity();
  const { headers } = await fetchAs(
    ada,
    (await upload(ada, Buffer.from(text), name)).url,
  );

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "application/octet-stream",
    "content-disposition": expect.stringMatching(/^attachment/),
    "content-security-policy": expect.stringContaining("sandbox"),
    "x-content-type-options": "nosniff",
  });
});

test("a name is only ever text, and the same wherever it appears", async () => {
  const { ada } = await startCommunity();
  const report = "Отчёт 報告 50% #2.pdf";
  const names = [
    [report, report],
    ["../../etc/passwd", ".._.._etc_passwd"],
    ['a"\r\nSet-Cookie: x.txt', 'a"Set-Cookie: x.txt'],
    ["photo\u202Egpj.exe", "photogpj.exe"],
    ["..", "file"],
    [`${"x".repeat(300)}.pdf`, `${"x".repeat(195)}….pdf`],
  ];
  for (const [name, shown] of names) {
    const file = await upload(ada, PDF, "ignored", { name });
    const { headers } = await fetchAs(ada, file.url);
    expect(file.name).toBe(shown);
    expect(parse(headers.get("content-disposition")).parameters.filename).toBe(
      shown,
    );
  }
  expect((await upload(ada, PDF, report)).name).toBe(report);
});
