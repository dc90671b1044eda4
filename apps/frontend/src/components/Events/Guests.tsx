import {
  RSVP_ANSWERS,
  type PlannedEvent,
  type RsvpAnswer,
} from "@bandstand/protocol";
import { useState } from "react";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Button, Column, Row, Skeleton, Tabs, Text } from "../../ui";
import { PersonTag } from "../Lists/PersonTag";
import { Unloaded } from "../Lists/Unloaded";
import { useLiveRefetch } from "../Lists/useLiveRefetch";

/** Who gave each answer. */
export function Guests({
  event: { id: eventId, serverId, inviteeIds, counts },
}: {
  event: PlannedEvent;
}) {
  const { t } = useTranslation("planning");
  const [answer, setAnswer] = useState<RsvpAnswer>("going");
  const query = usePages("listRsvps", { eventId, answer });
  const refetch = useLiveRefetch("listRsvps");
  useServerEvent("event.update", ({ event }) => {
    if (event.id === eventId) refetch();
  });
  const users = query.data?.pages.flatMap((page) => page.users);
  // The organiser has answered too, and is no invitee.
  const silent =
    inviteeIds.length + 1 - counts.going - counts.maybe - counts.no;

  return (
    <Column gap={3}>
      <Tabs
        label={t("rsvp.answers")}
        value={answer}
        onChange={setAnswer}
        options={RSVP_ANSWERS.map((value) => ({
          value,
          label: t(`rsvp.who.${value}`),
        }))}
      />
      <Row wrap gap={4} minHeight={24} role="tabpanel">
        {users?.map(({ id }) => (
          <PersonTag
            key={id}
            variant="body"
            userId={id}
            serverId={serverId ?? undefined}
          />
        )) ?? (
          <Unloaded compact query={query}>
            <Skeleton width="50%" height={24} />
          </Unloaded>
        )}
        {users?.length === 0 && (
          <Text variant="small" tone="muted">
            {t("rsvp.nobody")}
          </Text>
        )}
      </Row>
      {query.hasNextPage && (
        <Button
          look="bare"
          size="sm"
          label={t("rsvp.showMore")}
          onPress={() => query.fetchNextPage({ throwOnError: true })}
        />
      )}
      {!serverId && silent > 0 && (
        <Text variant="caption" tone="muted">
          {t("rsvp.silent", { count: silent })}
        </Text>
      )}
    </Column>
  );
}
