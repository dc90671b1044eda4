import { ENTITLEMENTS } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { issueCode } from "../../src/accounts/codes";
import { bytesOf, leaveRoom, upload } from "../files";
import { DAY_MS, expectRefusal, ManualClock, startHost } from "../helpers";
import { PDF } from "../samples";

async function startWithCodes() {
  const clock = new ManualClock();
  const host = await startHost({ clock });
  const issue = (days) => host.app.write((tx) => issueCode(tx, "plan", days));
  return { host, clock, issue, ada: await host.person("Ada") };
}

test("a code works once, however it is typed, and a mistyped one says so", async () => {
  const { host, ada, issue } = await startWithCodes();
  const code = await issue(30);
  const forSignUp = await host.app.write((tx) => issueCode(tx, "signUp"));
  for (const wrong of [code.slice(1), forSignUp])
    await expectRefusal(
      ada.api.redeemPlanCode({ code: wrong }),
      "code_unknown",
      { field: "code" },
    );

  await ada.api.redeemPlanCode({
    code: ` ${code.toLowerCase().replaceAll("-", " ")}\n`,
  });

  expect((await ada.hears("account.update")).account.plan).toBe("paid");
  expect((await ada.hears("storage.update")).quotaBytes).toBe(
    ENTITLEMENTS.paid.quotaBytes,
  );
  await expectRefusal(ada.api.redeemPlanCode({ code }), "code_used");
});

test("ending a plan stops uploads past the free quota at once, and deletes nothing", async () => {
  const { host, ada, issue } = await startWithCodes();
  await leaveRoom(host, ada, 0);
  await ada.api.redeemPlanCode({ code: await issue(30) });
  const { url } = await upload(ada);

  await ada.api.endPlan();

  await expect(upload(ada)).rejects.toMatchObject({ status: 413 });
  expect(await bytesOf(ada, url)).toEqual(Buffer.from(PDF));
});

test("a second code adds its days, and the plan lapses when they have passed", async () => {
  const { clock, ada, issue } = await startWithCodes();
  await ada.api.redeemPlanCode({ code: await issue(1) });
  const { endsAt } = await ada.api.redeemPlanCode({ code: await issue(2) });
  expect(Date.parse(endsAt)).toBe(clock.now() + 3 * DAY_MS);

  ada.disconnect();
  clock.advance(3 * DAY_MS);

  await expect.poll(() => ada.api.getAccount()).toMatchObject({ plan: "free" });
  expect((await ada.api.getPlan()).endsAt).toBeNull();
});
