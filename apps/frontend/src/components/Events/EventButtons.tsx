import {
  isUpcoming,
  RSVP_ANSWERS,
  type PlannedEvent,
} from "@bandstand/protocol";
import type { Occurrence } from "@bandstand/protocol/schedule";
import { observer } from "mobx-react";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { useProfile } from "../../contexts/profile";
import { formatNumber, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  closeOverlays,
  Column,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import { goTo } from "../Shell/goTo";
import { useMinute, useServerOf } from "./useEvents";

const GATHERING_MS = 15 * 60 * 1000;
const INTENTS = { going: "success", maybe: "warning", no: "neutral" } as const;

const Answers = observer(function Answers({ event }: { event: PlannedEvent }) {
  const { t } = useTranslation(["planning", "common"]);
  const { colors, intents } = useTheme();
  const { api, calendar } = useProfile();
  const given = calendar.rsvps.get(event.id)?.answer;
  return (
    <Row wrap gap={1.5} role="radiogroup" aria-label={t("rsvp.question")}>
      {RSVP_ANSWERS.map((answer) => {
        const lit = answer === given ? intents[INTENTS[answer]] : undefined;
        const label = t(`rsvp.${answer}`);
        const value = formatNumber(event.counts[answer]);
        return (
          <Tappable
            key={answer}
            row
            grow
            center
            gap={1.5}
            px={2}
            minHeight={TARGET_PT}
            radius="md"
            fill={lit?.fill ?? colors.field}
            ink={lit?.on}
            role="radio"
            aria-checked={!!lit}
            label={t("common:labelled", { label, value })}
            onPress={() => api.answerEvent({ eventId: event.id, answer })}
          >
            <Text
              variant="label"
              weight={lit ? "semibold" : "medium"}
              color={lit?.on}
              selectable={false}
            >
              {label}
            </Text>
            <Text
              variant="label"
              weight="regular"
              tone="secondary"
              color={lit?.on}
              selectable={false}
            >
              {value}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
});

/** The answers with their counts, and the way into the event's voice room. */
export const EventButtons = observer(function EventButtons({
  event,
  when,
  isCard,
}: {
  event: PlannedEvent;
  when: Occurrence;
  /** A card offers Join only as people gather. */
  isCard?: boolean;
}) {
  const { t } = useTranslation("planning");
  const room = useServerOf(event)?.channels.find(
    ({ id }) => id === event.voiceChannelId,
  );
  const now = useMinute();
  if (!isUpcoming(event, now)) return null;

  const isNear = when.start - GATHERING_MS <= now && now < when.end;
  return (
    <Column gap={2} {...(isCard && { px: 3, pb: 3 })}>
      <Answers event={event} />
      {room && (isNear || !isCard) && (
        <Button
          look={isNear ? "filled" : "tinted"}
          icon={SpeakerHighIcon}
          label={t("event.join", { room: room.name })}
          onPress={() => {
            closeOverlays();
            goTo(paths.channel(room.serverId, room.id));
          }}
        />
      )}
    </Column>
  );
});
