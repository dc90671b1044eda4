import {
  DAY_SEC,
  DEFAULT_INVITE_LIFE_SEC,
  HOUR_SEC,
  ROUTES,
} from "@bandstand/protocol";
import type { z } from "zod";
import { useTranslation } from "../../i18n";
import { Chip, Field, SubmitButton, useForm, type Choice } from "../../ui";
import { ChipGroup } from "../Lists/ChipRow";

const LIVES_IN_HOURS = [1, 6];
const LIVES_IN_DAYS = [1, 7, 30];
const USE_LIMITS = [1, 5, 10, 25, 100];

const termsSchema = ROUTES.createInvite.input.omit({ serverId: true });
export type InviteTerms = z.infer<typeof termsSchema>;

interface LimitProps {
  label: string;
  options: Choice<number | null>[];
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

function Limit({ label, options, value, onChange }: LimitProps) {
  return (
    <Field label={label}>
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            intent={option.value === value ? "brand" : "neutral"}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function NewInvitePage({
  onCreate,
}: {
  onCreate: (terms: InviteTerms) => Promise<void>;
}) {
  const { t } = useTranslation("shell");
  const form = useForm({
    schema: termsSchema,
    initial: { expiresInSec: DEFAULT_INVITE_LIFE_SEC, maxUses: null },
    onSubmit: onCreate,
  });
  const lives = [
    ...LIVES_IN_HOURS.map((count) => ({
      value: count * HOUR_SEC,
      label: t("invites.hours", { count }),
    })),
    ...LIVES_IN_DAYS.map((count) => ({
      value: count * DAY_SEC,
      label: t("invites.days", { count }),
    })),
    { value: null, label: t("invites.never") },
  ];
  const limits = [
    ...USE_LIMITS.map((count) => ({
      value: count,
      label: t("invites.people", { count }),
    })),
    { value: null, label: t("invites.noLimit") },
  ];
  return (
    <>
      <Limit
        label={t("invites.life")}
        options={lives}
        {...form.field("expiresInSec")}
      />
      <Limit
        label={t("invites.limit")}
        options={limits}
        {...form.field("maxUses")}
      />
      <SubmitButton form={form} label={t("invites.create")} />
    </>
  );
}
