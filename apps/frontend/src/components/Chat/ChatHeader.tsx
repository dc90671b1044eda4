import { observer } from "mobx-react";
import type { ComponentProps } from "react";
import { useProfile } from "../../contexts/profile";
import { Badge, Dot, Header, useIsWide } from "../../ui";
import { useShell } from "../Shell/useShell";

const UnreadElsewhere = observer(function UnreadElsewhere({
  conversationId,
}: {
  conversationId?: string;
}) {
  const { count, mentions } = useProfile().unreads.badgeWhere(
    (unread) => unread.conversationId !== conversationId,
  );
  return mentions > 0 ? <Badge count={mentions} /> : count > 0 && <Dot />;
});

/** The header of the centre panel. On phones it leads back to the list, and says when that has news. */
export function ChatHeader({
  conversationId,
  ...header
}: ComponentProps<typeof Header> & { conversationId?: string }) {
  const { showList } = useShell();
  return (
    <Header
      onBack={useIsWide() ? undefined : showList}
      backBadge={<UnreadElsewhere conversationId={conversationId} />}
      {...header}
    />
  );
}
