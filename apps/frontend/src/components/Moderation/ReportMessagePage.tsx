import { REPORT_KINDS, reportForm } from "@bandstand/protocol";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import {
  ListGroup,
  openSheet,
  RadioRow,
  SubmitButton,
  TextField,
  toast,
  useForm,
  type MenuItem,
  type Sheet,
} from "../../ui";

function ReportMessagePage({
  messageId,
  sheet,
}: {
  messageId: string;
  sheet: Sheet;
}) {
  const { api } = useProfile();
  const form = useForm({
    schema: reportForm,
    initial: { kind: "spam", note: "" },
    onSubmit: async (values) => {
      await api.reportMessage({ messageId, ...values });
      sheet.close();
      toast.success(t("community:report.sent"));
    },
  });
  const kind = form.field("kind");
  return (
    <>
      <ListGroup role="radiogroup" title={t("community:report.question")}>
        {REPORT_KINDS.map((option) => (
          <RadioRow
            key={option}
            title={t(`community:report.kinds.${option}`)}
            checked={option === kind.value}
            onPress={() => kind.onChange(option)}
          />
        ))}
      </ListGroup>
      <TextField
        multiline
        label={t("community:report.note")}
        hint={t("community:report.noteHint")}
        {...form.field("note")}
      />
      <SubmitButton form={form} label={t("community:report.send")} />
    </>
  );
}

/** For a message's menu. Only a server's messages have moderators. */
export function reportToModerators({
  held,
}: {
  held: HeldMessage;
}): MenuItem | false {
  if (held.isMine || !held.shown.serverId) return false;
  return {
    label: t("community:report.action"),
    icon: FlagIcon,
    danger: true,
    onPress: () =>
      openSheet({
        title: t("community:report.title"),
        content: (sheet) => (
          <ReportMessagePage messageId={held.id} sheet={sheet} />
        ),
      }),
  };
}
