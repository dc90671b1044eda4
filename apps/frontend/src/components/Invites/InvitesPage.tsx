import { DEFAULT_INVITE_LIFE_SEC, type Invite } from "@bandstand/protocol";
import { useMutation } from "@tanstack/react-query";
import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal";
import { TicketIcon } from "phosphor-react-native/src/icons/Ticket";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import {
  EmptyState,
  ErrorState,
  ListGroup,
  ListRow,
  Skeleton,
  SkeletonPulse,
  type Sheet,
} from "../../ui";
import { InviteList } from "./InviteList";
import { InviteTicket } from "./InviteTicket";
import { NewInvitePage, type InviteTerms } from "./NewInvitePage";

const TICKET_HEIGHT_PT = 282;

/** Opening the sheet again offers the same link, while it has most of the usual life left. */
async function usualInvite(
  { api, userId, services }: Profile,
  serverId: string,
): Promise<Invite> {
  const { invites } = await api.listInvites({ serverId });
  const recent = invites.find(({ creatorId, maxUses, expiresAt }) => {
    if (creatorId !== userId || maxUses || !expiresAt) return false;
    const leftSec = (Date.parse(expiresAt) - services.clock.now()) / 1000;
    return Math.round(leftSec / DEFAULT_INVITE_LIFE_SEC) === 1;
  });
  return recent ?? api.createInvite({ serverId });
}

export function InvitesPage({
  serverId,
  sheet,
}: {
  serverId: string;
  sheet: Sheet;
}) {
  const { t } = useTranslation("shell");
  const profile = useProfile();
  const [revoked, setRevoked] = useState<string[]>([]);
  const {
    data: invite,
    error,
    mutate,
    mutateAsync,
  } = useMutation({
    mutationFn: (terms: InviteTerms | "usual") =>
      terms === "usual"
        ? usualInvite(profile, serverId)
        : profile.api.createInvite({ serverId, ...terms }),
  });
  useEffect(() => mutate("usual"), [mutate]);

  function ticket() {
    if (error)
      return (
        <ErrorState compact error={error} onRetry={() => mutate("usual")} />
      );
    if (!invite) {
      return (
        <SkeletonPulse>
          <Skeleton height={TICKET_HEIGHT_PT} radius="lg" />
        </SkeletonPulse>
      );
    }
    return revoked.includes(invite.code) ? (
      <EmptyState compact icon={TicketIcon} title={t("invites.revoked")} />
    ) : (
      <InviteTicket invite={invite} />
    );
  }
  const newPage = {
    title: t("invites.new"),
    content: () => (
      <NewInvitePage onCreate={(terms) => mutateAsync(terms).then(sheet.pop)} />
    ),
  };
  const listPage = {
    title: t("invites.active"),
    content: () => (
      <InviteList
        serverId={serverId}
        onRevoked={(code) => setRevoked((codes) => [...codes, code])}
      />
    ),
  };

  return (
    <>
      {ticket()}
      <ListGroup>
        <ListRow
          icon={SlidersHorizontalIcon}
          title={newPage.title}
          description={t("invites.newHint")}
          onPress={() => sheet.push(newPage)}
        />
        <ListRow
          icon={TicketIcon}
          title={listPage.title}
          onPress={() => sheet.push(listPage)}
        />
      </ListGroup>
    </>
  );
}
