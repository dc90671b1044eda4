import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatAs, t as translate, useTranslation } from "../../i18n";
import type { Day, Plan } from "../../stores/planning/agenda";
import {
  Chip,
  Column,
  openSheet,
  Tappable,
  Text,
  useTheme,
  type Intent,
} from "../../ui";
import { eventPage } from "../Events/EventPage";
import { formatShortDay } from "../Planning/when";
import { openEntryForm } from "./EntryFormPage";

export function intentOf({ event, answer }: Plan): Intent {
  if (!event) return "info";
  if (event.cancelledAt) return "neutral";
  return answer === "maybe" ? "warning" : "success";
}

/** The part of a plan that falls on one day. */
function hoursOn(day: Day, plan: Plan): string {
  const start = formatAs("time", plan.start);
  const end = formatAs("time", plan.end);
  const goesOn = plan.end > day.end;
  if (plan.start <= day.start && plan.end >= day.end) {
    return goesOn
      ? translate("planning:when.allDayUntil", {
          day: formatShortDay(plan.end - 1),
        })
      : translate("planning:when.allDay");
  }
  if (plan.start < day.start) return translate("planning:when.until", { end });
  return translate(`planning:when.${goesOn ? "from" : "between"}`, {
    start,
    end,
  });
}

export const PlanRow = observer(function PlanRow({
  day,
  plan,
}: {
  day: Day;
  plan: Plan;
}) {
  const { t } = useTranslation("planning");
  const { intents } = useTheme();
  const { servers } = useProfile();
  const { event, entry } = plan;
  const source =
    event &&
    (servers.get(event.serverId ?? undefined)?.info.name ??
      t("calendar.withFriends"));
  return (
    <Column px={4} pb={2}>
      <Tappable
        row
        gap={3}
        p={3}
        level="card"
        radius="lg"
        bordered
        onPress={() => {
          if (event) openSheet(eventPage(event.id, plan.start));
          else openEntryForm(day.date, entry);
        }}
      >
        <Column
          self="stretch"
          width={4}
          radius="full"
          fill={intents[intentOf(plan)].fill}
        />
        <Column flex>
          <Text weight="medium" lines={2} strike={!!event?.cancelledAt}>
            {plan.title}
          </Text>
          <Text variant="small" tone="secondary">
            {hoursOn(day, plan)}
          </Text>
          {!!source && (
            <Text variant="caption" tone="muted" lines={1}>
              {source}
            </Text>
          )}
        </Column>
        {event?.cancelledAt ? (
          <Chip intent="danger" label={t("event.state.cancelled")} />
        ) : (
          plan.answer === "maybe" && (
            <Chip intent="warning" label={t("rsvp.maybe")} />
          )
        )}
      </Tappable>
    </Column>
  );
});
