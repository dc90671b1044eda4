import type { DmConversation } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { useMemo } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, EmptyState, Screen } from "../../ui";
import { usePastCalls } from "../Calls/usePastCalls";
import { ChatHeader } from "../Chat/ChatHeader";
import { ConversationPane } from "../Chat/ConversationPane";
import { Intro } from "../Chat/Intro";
import { ListPending } from "../Lists/ListPending";
import { KeysPending } from "../Keys/KeysPending";
import { LinkThisDevice } from "../Keys/LinkThisDevice";
import { goTo } from "../Shell/goTo";
import { DmAvatar } from "./DmAvatar";
import { DmHeader } from "./DmHeader";
import { DmNoticeRow } from "./DmNoticeRow";
import { titleOf } from "./titles";

const EDGES = ["bottom"] as const;
const LINK_WIDTH_PT = 480;
const MAY = { pin: true };

const DmIntro = observer(function DmIntro({ dm }: { dm: DmConversation }) {
  const { t } = useTranslation("dms");
  const name = titleOf(useProfile(), dm);
  return (
    <Intro
      leading={<DmAvatar dm={dm} size={64} />}
      title={name}
      description={dm.isGroup ? t("intro.group") : t("intro.pair", { name })}
    />
  );
});

const DmPane = observer(function DmPane({ dm }: { dm: DmConversation }) {
  const { t } = useTranslation(["dms", "errors"]);
  const profile = useProfile();
  const refusal = profile.dms.whyCannotSend(dm.id);
  const intro = useMemo(() => <DmIntro dm={dm} />, [dm]);
  const conversation = { id: dm.id };
  const held = profile.conversations.get(conversation);
  const changes = profile.dms
    .noticesIn(held)
    .map((notice) => ({ ...notice, content: <DmNoticeRow notice={notice} /> }));
  const notices = [...changes, ...usePastCalls(held)].sort(
    (a, b) => a.afterSeq - b.afterSeq,
  );
  return (
    <ConversationPane
      conversation={conversation}
      notices={notices}
      placeholder={t("placeholder", { name: titleOf(profile, dm) })}
      intro={intro}
      memberIds={dm.memberIds}
      may={MAY}
      lockedReason={refusal && t(`errors:${refusal}`)}
    />
  );
});

export const DmScreen = observer(function DmScreen({
  conversationId,
}: {
  conversationId: string;
}) {
  const { t } = useTranslation("dms");
  const { dms, keys } = useProfile();
  const dm = dms.get(conversationId);

  if (!dm) {
    return (
      <Screen edges={EDGES} header={<ChatHeader title={t("title")} />}>
        {dms.list.isLoaded ? (
          <EmptyState
            icon={ChatsCircleIcon}
            title={t("gone.title")}
            description={t("gone.hint")}
          >
            <Button label={t("gone.home")} onPress={() => goTo(paths.home)} />
          </EmptyState>
        ) : (
          <ListPending list={dms.list} />
        )}
      </Screen>
    );
  }
  if (keys.status === "unlinked") {
    return (
      <Screen
        scroll
        center
        edges={EDGES}
        maxWidth={LINK_WIDTH_PT}
        header={<DmHeader dm={dm} />}
      >
        <LinkThisDevice />
      </Screen>
    );
  }
  return (
    <Screen edges={EDGES} header={<DmHeader dm={dm} />}>
      {keys.status === "linked" ? <DmPane dm={dm} /> : <KeysPending />}
    </Screen>
  );
});
