import { ERRORS, Refusal } from "@bandstand/protocol";
import { expect, jest, test } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native";
import { z } from "zod";
import { openSheet, SubmitButton, TextField, useForm } from "..";
import { renderInKit } from "../../../test/phone/renderInKit";

const schema = z.object({ email: z.email("email_invalid").toLowerCase() });
const INVALID = ERRORS.email_invalid.message;

function EmailForm({ onSubmit }) {
  const form = useForm({ schema, initial: { email: "" }, onSubmit });
  return (
    <>
      <TextField label="Email" {...form.field("email")} />
      <SubmitButton form={form} label="Send" />
    </>
  );
}

const type = (text) => userEvent.type(screen.getByLabelText("Email"), text);
const press = (name) => userEvent.press(screen.getByRole("button", { name }));

test("a fault shows at the first attempt, and clears once it is mended", async () => {
  const onSubmit = jest.fn();
  renderInKit(<EmailForm onSubmit={onSubmit} />);
  await type("Maya");
  expect(screen.queryByText(INVALID)).toBeNull();
  await press("Send");
  expect(await screen.findByText(INVALID)).toBeOnTheScreen();

  await type("@example.org");
  expect(screen.queryByText(INVALID)).toBeNull();
  await press("Send");
  expect(onSubmit.mock.calls).toEqual([[{ email: "maya@example.org" }]]);
});

test("the backend's refusal shows at its field, and any other failure by the button", async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Refusal("email_invalid", { field: "email" }))
    .mockRejectedValueOnce(new TypeError("not for users"));
  renderInKit(<EmailForm onSubmit={onSubmit} />);
  await type("maya@example.org");
  await press("Send");
  expect(await screen.findByHintText(INVALID)).toHaveDisplayValue(
    "maya@example.org",
  );

  await press("Send");
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText(INVALID)).toBeNull();
});

test("a sheet asks before it drops an edited form", async () => {
  renderInKit(<></>);
  act(
    () =>
      void openSheet({
        title: "Invite",
        content: () => <EmailForm onSubmit={jest.fn()} />,
      }),
  );
  await type("maya");
  await press("Close");
  await press("Keep editing");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("maya");

  await press("Close");
  await press("Discard");
  expect(screen.queryByLabelText("Email")).toBeNull();
});
