import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderInKit } from "../../../test/phone/renderInKit";
import { WorkTile } from "./WorkTile";

test("a card shows its origin and state, and its title just as it was written", async () => {
  const title = "**Fix** @everyone's [map](https://example.test)";
  await renderInKit(
    <WorkTile
      item={{
        id: "1",
        provider: "gitlab",
        project: "crew/map",
        kind: "pr",
        reference: "!7",
        state: "merged",
        title,
        author: "mona",
        url: "https://example.test",
        updatedAt: "2027-01-07T12:00:00.000Z",
      }}
    />,
  );
  for (const text of ["crew/map · Pull request !7", "Merged", "by mona", title])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});
