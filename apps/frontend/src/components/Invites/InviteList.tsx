import { inviteLink, type Invite } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TicketIcon } from "phosphor-react-native/src/icons/Ticket";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import {
  confirm,
  EmptyState,
  ErrorState,
  IconButton,
  ListGroup,
  ListRow,
  SkeletonRows,
} from "../../ui";
import { Discreet } from "../Live/Discreet";
import { copyInvite } from "./copyInvite";
import { describeTerms } from "./terms";

interface Props {
  serverId: string;
  onRevoked?: (code: string) => void;
}

/** The invites that still work: everyone's for a manager, and otherwise one's own. */
export const InviteList = observer(function InviteList({
  serverId,
  onRevoked,
}: Props) {
  const { t } = useTranslation("shell");
  const { api, people, host } = useProfile();
  const { data, error, refetch } = useAnswer("listInvites", { serverId });

  async function revoke({ code }: Invite) {
    const isSure = await confirm({
      title: t("invites.revokeQuestion"),
      message: t("invites.revokeWarning"),
      confirmLabel: t("invites.revoke"),
      danger: true,
    });
    if (!isSure) return;
    await api.revokeInvite({ code });
    onRevoked?.(code);
    await refetch();
  }

  if (error) return <ErrorState compact error={error} onRetry={refetch} />;
  if (!data) return <SkeletonRows count={2} avatar={0} />;
  if (data.invites.length === 0)
    return <EmptyState compact icon={TicketIcon} title={t("invites.none")} />;
  return (
    <Discreet>
      <ListGroup>
        {data.invites.map((invite) => {
          const { code, creatorId } = invite;
          const name = people.get(creatorId, serverId)?.name;
          const maker = name ? [t("invites.madeBy", { name })] : [];
          return (
            <ListRow
              key={code}
              title={code}
              description={[describeTerms(invite), ...maker].join("\n")}
              actions={
                <>
                  <IconButton
                    size="sm"
                    icon={CopyIcon}
                    label={t("invites.copyNamed", { code })}
                    onPress={() => copyInvite(inviteLink(host, code))}
                  />
                  <IconButton
                    size="sm"
                    intent="danger"
                    icon={TrashIcon}
                    label={t("invites.revokeNamed", { code })}
                    onPress={() => revoke(invite)}
                  />
                </>
              }
            />
          );
        })}
      </ListGroup>
    </Discreet>
  );
});
