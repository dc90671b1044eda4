import type { PlannedEvent } from "@bandstand/protocol";
import { wallTimeOf, type Occurrence } from "@bandstand/protocol/schedule";
import { observer } from "mobx-react";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { formatAs, formatNumber, ownZone, useTranslation } from "../../i18n";
import { Chip, Column, Icon, Row, Text, useTheme, type Glyph } from "../../ui";
import { describeRepeat, formatOccurrence, zoneName } from "../Planning/when";
import { useMinute, useServerOf } from "./useEvents";

const TILE_PT = 48;
const STATES = {
  cancelled: "danger",
  live: "success",
  over: "neutral",
  changed: "warning",
} as const;

export function Fact({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <Row gap={2}>
      <Icon glyph={icon} size={16} tone="muted" />
      <Text flex variant="small" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

function DateTile({ at, isPast }: { at: number; isPast: boolean }) {
  const { textScale } = useTheme();
  return (
    <Column
      aria-hidden
      center
      py={1}
      minWidth={TILE_PT * textScale}
      radius="md"
      tint={isPast ? "neutral" : "brand"}
    >
      <Text variant="overline" tone={isPast ? "secondary" : "brand"}>
        {formatAs("shortMonth", at)}
      </Text>
      <Text variant="title" size={20}>
        {formatNumber(new Date(at).getDate())}
      </Text>
    </Column>
  );
}

/** What, when and where, in the reader's time zone. Its children are further facts. */
export const EventSummary = observer(function EventSummary({
  event,
  when,
  children,
}: {
  event: PlannedEvent;
  when: Occurrence;
  children?: ReactNode;
}) {
  const { t } = useTranslation("planning");
  const {
    title,
    location,
    voiceChannelId,
    repeat,
    timeZone,
    changedAt,
    cancelledAt,
  } = event;
  const room = useServerOf(event)?.channels.find(
    ({ id }) => id === voiceChannelId,
  );
  const rsvp = useProfile().calendar.rsvps.get(event.id);
  const now = useMinute();

  let state: keyof typeof STATES | undefined;
  if (cancelledAt) state = "cancelled";
  else if (when.end <= now) state = "over";
  else if (when.start <= now) state = "live";
  else if (rsvp && changedAt && changedAt > rsvp.answeredAt) state = "changed";
  const isElsewhere =
    wallTimeOf(when.start, timeZone) !== wallTimeOf(when.start, ownZone());

  return (
    <Column gap={3}>
      <Row align="start" gap={3}>
        <DateTile
          at={when.start}
          isPast={state === "over" || state === "cancelled"}
        />
        <Column flex gap={0.5} align="start" self="center">
          <Text
            variant="title"
            role="heading"
            aria-level={3}
            strike={!!cancelledAt}
          >
            {title}
          </Text>
          <Text variant="label" tone="secondary">
            {formatOccurrence(when)}
          </Text>
          {state && (
            <Column pt={1}>
              <Chip intent={STATES[state]} label={t(`event.state.${state}`)} />
            </Column>
          )}
        </Column>
      </Row>
      <Column gap={1}>
        {!!location && <Fact icon={MapPinIcon} text={location} />}
        {!!voiceChannelId && (
          <Fact
            icon={SpeakerHighIcon}
            text={room?.name ?? t("event.someRoom")}
          />
        )}
        {repeat && (
          <Fact
            icon={RepeatIcon}
            text={describeRepeat(
              repeat,
              wallTimeOf(Date.parse(event.startsAt), timeZone),
            )}
          />
        )}
        {isElsewhere && (
          <Fact
            icon={GlobeIcon}
            text={t("event.timeThere", {
              time: formatAs("time", when.start, timeZone),
              zone: zoneName(timeZone),
            })}
          />
        )}
        {children}
      </Column>
    </Column>
  );
});
