import { expect, test, vi } from "vitest";
import { startCommunity } from "../../test/helpers";
import { prepared } from "./prepared";

test("a prepared query is built once, and takes each run's values and lists", async () => {
  const { host, ada, ben } = await startCommunity();
  const build = vi.fn((db, { ids, except }) =>
    db
      .selectFrom("users")
      .select("displayName")
      .where("id", "in", ids)
      .where("displayName", "!=", except),
  );
  const names = prepared(build);
  const ids = [ada.id, ben.id];

  expect(await names(host.app, { ids, except: "Ada" })).toEqual([
    { displayName: "Ben" },
  ]);
  expect(await names(host.app, { ids, except: "' or ''='" })).toHaveLength(2);
  expect(await names(host.app, { ids: [], except: "" })).toEqual([]);
  expect(build).toHaveBeenCalledOnce();
});

test("a blank cannot be worked into text, which every later run would share", async () => {
  const { host } = await startCommunity();
  const startingWith = prepared((db, { start }) =>
    db.selectFrom("users").selectAll().where("username", "like", `${start}%`),
  );
  await expect(startingWith(host.app, { start: "a" })).rejects.toThrow(
    "start has no value until the query runs",
  );
});
