import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { z } from "zod";
import { KitProvider, TextField, UnsavedBar, useForm } from "..";
import { Overlays } from "../dragged";

function Layout() {
  return (
    <KitProvider themeId={null} textScale={1}>
      <Stack />
      <Overlays />
    </KitProvider>
  );
}

function Editor() {
  const form = useForm({
    schema: z.object({ bio: z.string() }),
    initial: { bio: "" },
    onSubmit: () => router.back(),
  });
  return (
    <>
      <TextField label="Bio" {...form.field("bio")} />
      <UnsavedBar form={form} />
    </>
  );
}

function startEditing() {
  renderRouter({ _layout: Layout, index: () => null, edit: Editor });
  act(() => router.push("/edit"));
  fireEvent.changeText(screen.getByLabelText("Bio"), "Hiker");
}

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

test("an edited screen asks before it is left", async () => {
  startEditing();
  act(() => router.back());
  await press("Keep editing");
  expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Hiker");

  act(() => router.back());
  await press("Discard");
  expect(screen.queryByLabelText("Bio")).toBeNull();
});

test("a screen that leaves as it saves is not asked about", async () => {
  startEditing();
  await press("Save");
  expect(screen.queryByText("Discard")).toBeNull();
  expect(screen.queryByLabelText("Bio")).toBeNull();
});
