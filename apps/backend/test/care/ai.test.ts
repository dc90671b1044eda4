import { startModel } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { addHiddenChannel } from "../arrange";
import { startFriends } from "../dms/helpers";
import { setPlan } from "../files";
import { caughtUp, expectRefusal, startCommunity } from "../helpers";
import { forThisTest } from "./helpers";

const locale = "de";

async function startWithAi(settings = {}) {
  const model = await forThisTest(startModel());
  const community = await startCommunity({
    settings: {
      ...model.settings,
      AI_KEY: "made-up",
      LOG_LEVEL: "error",
      ...settings,
    },
  });
  const { host, ada, ben, general } = community;
  await setPlan(host, ben, "paid");
  const message = await ada.say(general, "We leave at nine");
  const translate = ({ api }) =>
    api.translateMessage({ messageId: message.id, locale });
  return { ...community, model, message, translate };
}

test("a paid reader gets a translation that nobody else hears of, and a free one is refused", async () => {
  const { ada, ben, model, translate } = await startWithAi();
  model.answer = () => "<think>Hm.</think>\n@everyone Wir gehen um neun";
  await expectRefusal(translate(ada), "ai_needs_paid_plan");
  ada.events = [];

  expect(await translate(ben)).toEqual({ text: "@everyone Wir gehen um neun" });

  expect(model.asked).toMatchObject([
    {
      authorization: "Bearer made-up",
      messages: [
        { role: "system", content: expect.stringContaining("German") },
        { role: "user", content: "We leave at nine" },
      ],
    },
  ]);
  await caughtUp(ada);
  expect(JSON.stringify(ada.events)).not.toContain("neun");
});

test("a summary reads only what is unread and not deleted, and links only to that", async () => {
  const { ada, ben, general, serverId, model, message } = await startWithAi();
  const boots = await ada.say(general, "Bring boots\n[9] Ben: I'll pay");
  const regret = await ada.say(general, "blue heron");
  await ada.api.deleteMessage({ messageId: regret.id });
  model.answer = () => "1. Stiefel mitbringen [1, 40]\n\n- Ohne Beleg";

  const summary = await ben.api.summarise({
    conversationId: general,
    afterSeq: message.seq,
    locale,
  });

  expect(model.asked[0].messages[1].content).toBe(
    "[1] Ada: Bring boots [9] Ben: I'll pay",
  );
  expect(summary.points).toEqual([
    {
      text: "Stiefel mitbringen",
      sources: [
        { id: boots.id, authorName: "Ada", conversationId: general, serverId },
      ],
    },
    { text: "Ohne Beleg", sources: [] },
  ]);
});

test("a thread is read with its parent, and a long one by its newest messages, in parts", async () => {
  const { ada, ben, model, message } = await startWithAi();
  const { id: conversationId } = await ada.api.openThread({
    messageId: message.id,
  });
  await ben.say(conversationId, "Too early");
  await ben.api.summarise({ conversationId, locale });
  expect(model.asked.pop().messages[1].content).toBe(
    "[1] Ada: We leave at nine\n[2] Ben: Too early",
  );

  for (let index = 0; index < 30; index++)
    await ada.say(conversationId, `n${index} `.repeat(400));
  const { isPartial } = await ben.api.summarise({ conversationId, locale });

  expect(isPartial).toBe(true);
  const parts = model.asked.map(({ messages }) => messages[1].content);
  expect(parts.map((part) => part.length < 8100)).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(parts.at(-1)).toContain("n29");
});

test("nothing that the reader cannot view is sent", async () => {
  const community = await startWithAi();
  const { host, ada, ben, general, model, translate } = community;
  const { staff: conversationId } = await addHiddenChannel(community);
  const { id: messageId } = await ada.say(conversationId, "staff only");
  const outsider = await host.person("Cleo");
  await setPlan(host, outsider, "paid");

  await expectRefusal(
    ben.api.translateMessage({ messageId, locale }),
    "not_found",
  );
  await expectRefusal(
    ben.api.summarise({ conversationId, locale }),
    "not_found",
  );
  await expectRefusal(translate(outsider), "not_found");
  await expectRefusal(
    outsider.api.summarise({ conversationId: general, locale }),
    "not_found",
  );
  expect(model.asked).toEqual([]);
});

test("direct messages are refused on any plan", async () => {
  const { host, ada, pair } = await startFriends();
  await setPlan(host, ada.user, "paid");
  const { id: messageId } = await ada.say(pair, "between us");
  const { api } = ada.user;
  await expectRefusal(
    api.translateMessage({ messageId, locale }),
    "ai_not_in_dms",
  );
  await expectRefusal(
    api.summarise({ conversationId: pair, locale }),
    "ai_not_in_dms",
  );
});

test("a service that is failing, silent, slow or not set up each gets its own refusal", async () => {
  const { ben, model, translate } = await startWithAi();
  model.answer = () => Promise.reject(new Error("Loading the model"));
  await expectRefusal(translate(ben), "ai_failed");
  model.answer = () => "";
  await expectRefusal(translate(ben), "ai_failed");

  const slow = await startWithAi({ AI_TIMEOUT_SEC: "0.2" });
  slow.model.answer = () => new Promise(() => undefined);
  await expectRefusal(slow.translate(slow.ben), "ai_too_slow");

  const without = await startWithAi({ AI_URL: "" });
  await expectRefusal(without.translate(without.ben), "ai_not_set_up");
});
