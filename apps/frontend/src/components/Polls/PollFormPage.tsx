import {
  checkNewPoll,
  newPollSchema,
  PLANNING_LIMITS,
  pollQuestion,
} from "@bandstand/protocol";
import { instantOf, wallTimeOf } from "@bandstand/protocol/schedule";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useRef, useState, type RefObject } from "react";
import { z } from "zod";
import { ownZone, t as translate, useTranslation } from "../../i18n";
import type { Unsent } from "../../stores/outbox/Unsent";
import {
  Button,
  Column,
  IconButton,
  ListGroup,
  openSheet,
  SubmitButton,
  SwitchRow,
  Text,
  TextField,
  useForm,
  type InputHandle,
  type Sheet,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { TimeField, wholeHourAfter } from "../Planning/TimeFields";

const OPEN_FOR_HOURS = 24;
const { min, max } = PLANNING_LIMITS.options;

const schema = z.object({
  question: pollQuestion,
  options: z
    .array(z.string())
    .transform((texts) => texts.filter((text) => text.trim()))
    .pipe(newPollSchema.shape.options),
  multi: z.boolean(),
  closes: z.boolean(),
  closesAt: z.string(),
});

function OptionFields({
  value,
  onChange,
  error,
  inputs,
}: {
  value: string[];
  onChange: (texts: string[]) => void;
  error: string | undefined;
  inputs: RefObject<Map<number, InputHandle | null>>;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const add = () => onChange([...value, ""]);
  const moveOnFrom = (index: number) => {
    if (index + 1 < value.length) inputs.current.get(index + 1)?.focus();
    else if (value[index] && value.length < max) add();
    else inputs.current.get(index)?.blur();
  };
  return (
    <Column gap={3}>
      {value.map((text, index) => {
        const name = t("poll.option", { number: index + 1 });
        return (
          <TextField
            key={index}
            ref={(input) => void inputs.current.set(index, input)}
            label={name}
            value={text}
            autoFocus={index >= min && !text}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => moveOnFrom(index)}
            onChange={(typed) =>
              onChange(value.map((old, at) => (at === index ? typed : old)))
            }
            trailing={
              value.length > min && (
                <IconButton
                  size="sm"
                  icon={XIcon}
                  label={t("common:removeNamed", { name })}
                  onPress={() =>
                    onChange(value.filter((_, at) => at !== index))
                  }
                />
              )
            }
          />
        );
      })}
      {!!error && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {value.length < max && (
        <Button
          look="tinted"
          intent="neutral"
          icon={PlusIcon}
          label={t("poll.addOption")}
          onPress={add}
        />
      )}
    </Column>
  );
}

function PollFormPage({
  chat,
  unsent,
  sheet,
}: {
  chat: Chat;
  unsent: Unsent | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation("planning");
  const optionInputs = useRef(new Map<number, InputHandle | null>());
  const [initial] = useState(() => {
    const { options = ["", ""], multi = false, closesAt } = unsent?.poll ?? {};
    return {
      question: unsent?.body ?? "",
      options,
      multi,
      closes: !!closesAt,
      closesAt: closesAt
        ? wallTimeOf(Date.parse(closesAt), ownZone())
        : wholeHourAfter(OPEN_FOR_HOURS),
    };
  });
  const form = useForm({
    schema,
    initial,
    onSubmit: async ({ question, closes, closesAt, ...asked }) => {
      const poll = {
        ...asked,
        closesAt: closes
          ? instantOf(closesAt, ownZone(), "closesAt")
          : undefined,
      };
      checkNewPoll(poll, chat.profile.services.clock.now());
      await chat.editor.send({ body: question, poll });
      if (unsent) await chat.profile.outbox.takeBack(unsent.id);
      sheet.close();
    },
  });
  return (
    <>
      <TextField
        label={t("poll.question")}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => optionInputs.current.get(0)?.focus()}
        {...form.field("question")}
      />
      <OptionFields inputs={optionInputs} {...form.field("options")} />
      <ListGroup>
        <SwitchRow title={t("poll.multi")} {...form.field("multi")} />
        <SwitchRow title={t("poll.setClose")} {...form.field("closes")} />
      </ListGroup>
      {form.values.closes && (
        <TimeField label={t("poll.closes")} {...form.field("closesAt")} />
      )}
      <SubmitButton form={form} label={t("poll.send")} />
    </>
  );
}

/** Asks a new question, or mends a poll that could not be sent. */
export function openPollForm(chat: Chat, unsent?: Unsent): void {
  openSheet({
    title: translate("planning:poll.create"),
    content: (sheet) => (
      <PollFormPage chat={chat} unsent={unsent} sheet={sheet} />
    ),
  });
}
