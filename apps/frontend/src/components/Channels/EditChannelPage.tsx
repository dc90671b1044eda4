import {
  channelForm,
  HOUR_SEC,
  MINUTE_SEC,
  type Channel,
} from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import {
  openSheet,
  Select,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
import { formatSpan } from "../Moderation/spans";
import { channelIcon } from "./channelIcons";

const SLOW_MODES_SEC = [
  ...[0, 5, 15, 30],
  ...[1, 5, 15].map((minutes) => minutes * MINUTE_SEC),
  ...[1, 6].map((hours) => hours * HOUR_SEC),
];

function EditChannelPage({
  channel,
  sheet,
}: {
  channel: Channel;
  sheet: Sheet;
}) {
  const { api } = useProfile();
  const { id: channelId, type, name, topic, slowModeSec } = channel;
  const form = useForm({
    schema: channelForm,
    initial: { name, topic, slowModeSec },
    onSubmit: (values) =>
      api.updateChannel({ channelId, ...values }).then(sheet.close),
  });
  const slowModes = [...new Set([...SLOW_MODES_SEC, slowModeSec])].map(
    (value) => ({
      value,
      label: value ? formatSpan(value) : t("community:channel.slowModeOff"),
    }),
  );
  return (
    <>
      <TextField
        autoCapitalize="none"
        icon={channelIcon(channel)}
        label={t("community:channel.name")}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <TextField
        multiline
        label={t("community:channel.topic")}
        hint={t("community:channel.topicHint")}
        {...form.field("topic")}
      />
      {(type === "text" || type === "forum") && (
        <Select
          label={t("community:channel.slowMode")}
          hint={t("community:channel.slowModeHint")}
          options={slowModes}
          {...form.field("slowModeSec")}
        />
      )}
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

export function openEditChannel(channel: Channel) {
  openSheet({
    title: t("community:channel.edit"),
    content: (sheet) => <EditChannelPage channel={channel} sheet={sheet} />,
  });
}
