import type { MessageReport } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { GavelIcon } from "phosphor-react-native/src/icons/Gavel";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  Card,
  Chip,
  Column,
  confirm,
  Divider,
  IconButton,
  Row,
  Text,
} from "../../ui";
import { PersonTag } from "../Lists/PersonTag";
import { MessagePreview } from "../Message/MessagePreview";
import { goTo } from "../Shell/goTo";
import { openMemberTools } from "./MemberTools";

export const ReportCard = observer(function ReportCard({
  server,
  report: { message, complaints, count },
}: {
  server: JoinedServer;
  report: MessageReport;
}) {
  const { t } = useTranslation(["community", "chat", "common"]);
  const { api, people } = useProfile();
  const messageId = message.id;
  const channel = server.channelOf(message.channelId ?? message.conversationId);
  const author = people.get(message.authorId, server.id);

  async function remove() {
    const agreed = await confirm({
      title: t("chat:actions.deleteTitle"),
      message: t("chat:actions.deleteWarning"),
      confirmLabel: t("common:delete"),
      danger: true,
    });
    if (agreed) await api.deleteMessage({ messageId });
  }

  return (
    <Card role="article" p={0} gap={0}>
      <MessagePreview
        message={message}
        place={channel && `#${channel.name}`}
        onPress={() => goTo(paths.message(message))}
      />
      <Divider />
      <Column p={3} gap={3}>
        {complaints.map(({ reporterId, kind, note, earlierBody }) => (
          <Column key={reporterId} gap={1}>
            <Row wrap gap={2}>
              <PersonTag userId={reporterId} serverId={server.id} />
              <Chip intent="warning" label={t(`report.kinds.${kind}`)} />
            </Row>
            {!!note && (
              <Text variant="small" tone="secondary">
                {note}
              </Text>
            )}
            {!!earlierBody && (
              <Text variant="small" tone="muted">
                {t("reports.earlier", { text: earlierBody })}
              </Text>
            )}
          </Column>
        ))}
        {count > complaints.length && (
          <Text variant="small" tone="muted">
            {t("reports.more", { count: count - complaints.length })}
          </Text>
        )}
      </Column>
      <Row wrap justify="end" px={2} pb={2}>
        <Button
          size="sm"
          look="tinted"
          intent="neutral"
          label={t("reports.dismiss")}
          onPress={() => api.dismissReports({ messageId })}
        />
        <Button
          size="sm"
          look="tinted"
          intent="danger"
          label={t("reports.delete")}
          onPress={remove}
        />
        {author && (
          <IconButton
            size="sm"
            look="tinted"
            icon={GavelIcon}
            label={t("reports.moderate", { name: author.name })}
            onPress={() => openMemberTools(server.id, author)}
          />
        )}
      </Row>
    </Card>
  );
});
