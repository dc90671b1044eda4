import {
  MAX_REPORTED_MESSAGES,
  reportReason,
  shorten,
  type Message,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Conversation } from "../../stores/conversations/Conversation";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import {
  CheckboxRow,
  ListGroup,
  openSheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
  type MenuItem,
  type Sheet,
} from "../../ui";

const OFFERED_BEFORE = 5;
const OFFERED_AFTER = 2;
const MOST_CHARACTERS = 140;

const reportForm = z.object({
  reason: reportReason,
  ids: z.array(z.string()).max(MAX_REPORTED_MESSAGES),
});

interface Props {
  /** As they were when the report began, whatever their authors do meanwhile. */
  offered: Message[];
  firstId: string;
  sheet: Sheet;
}

const ReportPage = observer(function ReportPage({
  offered,
  firstId,
  sheet,
}: Props) {
  const { dms, keys, people } = useProfile();
  const form = useForm({
    schema: reportForm,
    initial: { reason: "", ids: [firstId] },
    onSubmit: async ({ reason, ids }) => {
      const chosen = offered.filter(({ id }) => ids.includes(id));
      await (await keys.ready()).writer.report(chosen, reason);
      toast.success(t("dms:report.sent"));
      sheet.close();
    },
  });
  const { value: ids, onChange: setIds } = form.field("ids");
  return (
    <>
      <Text tone="secondary">{t("dms:report.explain")}</Text>
      <ListGroup title={t("dms:report.messages")}>
        {offered.map((stored) => {
          const { id, authorId, body, attachments } = dms.courier.open(stored);
          const text = body || attachments.map(({ name }) => name).join("\n");
          return (
            <CheckboxRow
              key={id}
              title={shorten(text, MOST_CHARACTERS)}
              description={people.get(authorId)?.name}
              value={ids.includes(id)}
              onChange={(isChosen) =>
                setIds(
                  isChosen ? [...ids, id] : ids.filter((other) => other !== id),
                )
              }
            />
          );
        })}
      </ListGroup>
      <TextField
        multiline
        label={t("dms:report.reason")}
        {...form.field("reason")}
      />
      <SubmitButton
        form={form}
        intent="danger"
        disabled={ids.length === 0}
        label={t("dms:report.submit")}
      />
    </>
  );
});

/** The menu item for reporting someone else's direct message, with any of those around it. */
export function reportAction(
  { serverId, history }: Conversation,
  held: HeldMessage,
): MenuItem | undefined {
  if (serverId || held.isMine || held.shown.unreadable) return undefined;
  return {
    label: t("dms:report.action"),
    icon: FlagIcon,
    danger: true,
    onPress: () => {
      const readable = history.messages.filter(
        ({ shown }) => !shown.unreadable,
      );
      const offered = [
        ...readable.filter(({ seq }) => seq < held.seq).slice(-OFFERED_BEFORE),
        held,
        ...readable.filter(({ seq }) => seq > held.seq).slice(0, OFFERED_AFTER),
      ].map(({ stored }) => stored);
      openSheet({
        title: t("dms:report.title"),
        content: (sheet) => (
          <ReportPage offered={offered} firstId={held.id} sheet={sheet} />
        ),
      });
    },
  };
}
