import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { listenOnLoopback, type Listening } from "./listen";

const QUOTED_MESSAGES = 3;

interface Question {
  model: string;
  messages: { role: string; content: string }[];
}

interface StandInModel extends Listening {
  settings: Record<string, string>;
  asked: (Question & { authorization?: string })[];
  /** A test may replace it. Throwing answers 503. */
  answer: (material: string) => string | Promise<string>;
}

/** It understands nothing: a summary quotes the longest messages, and a translation repeats the text. */
function mimic(material: string): string {
  const numbered = [...material.matchAll(/^(\[\d+\]) (.+)$/gm)];
  if (numbered.length === 0) return `(demo translation) ${material}`;
  return numbered
    .sort(([a], [b]) => b.length - a.length)
    .slice(0, QUOTED_MESSAGES)
    .map(([, number, said]) => `- (demo) ${said} ${number}`)
    .join("\n");
}

/** Speaks OpenAI's chat completions on loopback, with no language model behind it. */
export async function startModel(): Promise<StandInModel> {
  const server = createServer((request, response) => {
    const complete = async (): Promise<void> => {
      if (request.url !== "/v1/chat/completions")
        throw new Error("No such path");
      const question = (await json(request)) as Question;
      model.asked.push({
        ...question,
        authorization: request.headers.authorization,
      });
      const content = await model.answer(
        question.messages.at(-1)?.content ?? "",
      );
      const message = { role: "assistant", content };
      response.end(
        JSON.stringify({ choices: [{ message, finish_reason: "stop" }] }),
      );
    };
    response.setHeader("content-type", "application/json");
    complete().catch((error: unknown) =>
      response
        .writeHead(503)
        .end(JSON.stringify({ error: { message: String(error) } })),
    );
  });
  const listening = await listenOnLoopback(server);
  const model: StandInModel = {
    ...listening,
    settings: { AI_URL: `${listening.url}/v1`, AI_MODEL: "stand-in" },
    asked: [],
    answer: mimic,
  };
  return model;
}
