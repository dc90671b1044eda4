import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, it } from "vitest";
import { fetchAgain } from "./fetchAgain";

it("a first answer that a change has overtaken is not kept", async () => {
  const client = new QueryClient();
  const answerers = [];
  const screen = new QueryObserver(client, {
    queryKey: ["pins"],
    queryFn: () => new Promise((answer) => answerers.push(answer)),
  });
  screen.subscribe(() => undefined);

  const fetching = fetchAgain(client);
  await expect.poll(() => answerers.length).toBe(2);
  answerers[1]("after");
  answerers[0]("before");
  await fetching;
  expect(screen.getCurrentResult().data).toBe("after");
});
