import {
  DAY_SEC,
  HOUR_SEC,
  MINUTE_SEC,
  timeoutForm,
} from "@bandstand/protocol";
import type { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import type { Profile } from "../../stores/Profile";
import {
  openSheet,
  Select,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
} from "../../ui";
import { formatSpan } from "./spans";

type Order = z.output<typeof timeoutForm> & {
  serverId: string;
  userId: string;
};

interface Sanction {
  /** A length of time that the moderator chooses. */
  span?: {
    label: () => string;
    choices: number[];
    initial: number;
    describe: (seconds: number) => string;
  };
  impose: (profile: Profile, order: Order) => Promise<void>;
}

export type SanctionKind = "timeout" | "kick" | "ban";

const SANCTIONS: Record<SanctionKind, Sanction> = {
  timeout: {
    span: {
      label: () => t("community:timeout.length"),
      choices: [
        MINUTE_SEC,
        10 * MINUTE_SEC,
        HOUR_SEC,
        DAY_SEC,
        7 * DAY_SEC,
        28 * DAY_SEC,
      ],
      initial: 10 * MINUTE_SEC,
      describe: formatSpan,
    },
    impose: ({ api }, order) => api.timeOutMember(order),
  },
  kick: { impose: ({ api }, order) => api.kickMember(order) },
  ban: {
    span: {
      label: () => t("community:ban.remove"),
      choices: [0, HOUR_SEC, DAY_SEC, 7 * DAY_SEC],
      initial: 0,
      describe: (seconds) =>
        seconds
          ? t("community:ban.removeLast", { span: formatSpan(seconds) })
          : t("community:ban.removeNone"),
    },
    impose: ({ api }, { seconds, ...order }) =>
      api.banMember({ ...order, removeSec: seconds }),
  },
};

interface Props {
  kind: SanctionKind;
  serverId: string;
  person: Person;
  onDone?: () => void;
}

function SanctionPage({ kind, serverId, person, onDone }: Props) {
  const profile = useProfile();
  const { span, impose } = SANCTIONS[kind];
  const form = useForm({
    schema: timeoutForm,
    initial: { seconds: span?.initial ?? 0, reason: "" },
    onSubmit: async (values) => {
      await impose(profile, { serverId, userId: person.user.id, ...values });
      onDone?.();
      toast.success(t(`community:${kind}.done`, { name: person.name }));
    },
  });
  return (
    <>
      <Text tone="secondary">{t(`community:${kind}.effect`)}</Text>
      {span && (
        <Select
          label={span.label()}
          options={span.choices.map((value) => ({
            value,
            label: span.describe(value),
          }))}
          {...form.field("seconds")}
        />
      )}
      <TextField
        multiline
        label={t("community:reason.label")}
        hint={t("community:reason.hint")}
        {...form.field("reason")}
      />
      <SubmitButton
        form={form}
        intent="danger"
        label={t(`community:${kind}.action`)}
      />
    </>
  );
}

export function openSanction({ onDone, ...props }: Props) {
  const { name, user } = props.person;
  openSheet({
    title: t(`community:${props.kind}.title`, { name }),
    subtitle: `@${user.username}`,
    content: (sheet) => (
      <SanctionPage
        {...props}
        onDone={() => {
          sheet.close();
          onDone?.();
        }}
      />
    ),
  });
}
