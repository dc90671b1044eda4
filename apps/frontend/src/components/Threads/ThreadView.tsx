import { isRefusal, type Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { useEffect } from "react";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { EmptyState, Header, Screen, useIsWide } from "../../ui";
import { SummariseThreadButton } from "../Ai/aiActions";
import { ConversationPane } from "../Chat/ConversationPane";
import { useChannelRules } from "../Chat/useChannelRules";
import { PostMenuButton } from "../Forum/PostMenuButton";
import { Unloaded } from "../Lists/Unloaded";
import { PinsButton } from "../Pins/PinsButton";
import { useShell } from "../Shell/useShell";
import { ThreadIntro } from "./ThreadIntro";

interface Props {
  server: JoinedServer;
  channel: Channel;
  threadId: string;
}

/** Fetches a thread that the server's list leaves out: an old one, or a forum post. */
function UnknownThread({ server, threadId }: Omit<Props, "channel">) {
  const { t } = useTranslation("chat");
  const { data, error, refetch, isFetchedAfterMount } = useAnswer("getThread", {
    threadId,
  });
  const thread = isFetchedAfterMount && !error ? data : undefined;
  const isElsewhere = thread && thread.serverId !== server.id;
  useEffect(() => {
    if (thread && !isElsewhere) server.putThread(thread);
  }, [server, thread, isElsewhere]);

  if (isElsewhere || isRefusal(error, "not_found", "invalid_request")) {
    return (
      <EmptyState
        icon={ChatsCircleIcon}
        intent="neutral"
        title={t("threads.gone")}
        description={t("threads.goneHint")}
      />
    );
  }
  return <Unloaded query={{ error, refetch }} />;
}

/** A thread or a forum post, in the shell's side slot. */
export const ThreadView = observer(function ThreadView({
  server,
  channel,
  threadId,
}: Props) {
  const { t } = useTranslation("chat");
  const { closeSide } = useShell();
  const wide = useIsWide();
  const rules = useChannelRules(server, channel);
  const thread = server.threads.get(threadId);
  const title = thread?.title ?? "";
  const isPost = channel.type === "forum";

  const header = (
    <Header
      icon={ChatsCircleIcon}
      title={title || t("threads.untitled")}
      subtitle={t("threads.inChannel", { name: channel.name })}
      onBack={wide ? undefined : closeSide}
      onClose={wide ? closeSide : undefined}
      actions={
        thread && (
          <>
            <SummariseThreadButton threadId={threadId} />
            <PinsButton
              conversationId={threadId}
              serverId={server.id}
              mayPin={!!rules.may?.pin}
            />
            {isPost && <PostMenuButton server={server} thread={thread} />}
          </>
        )
      }
    />
  );
  return (
    <Screen edges={["bottom"]} header={header}>
      {thread ? (
        <ConversationPane
          slot="side"
          conversation={{ id: threadId, serverId: server.id }}
          placeholder={t(
            isPost ? "threads.postPlaceholder" : "threads.placeholder",
          )}
          intro={<ThreadIntro thread={thread} />}
          {...rules}
          may={{ ...rules.may, startThreads: false }}
        />
      ) : (
        <UnknownThread server={server} threadId={threadId} />
      )}
    </Screen>
  );
});
