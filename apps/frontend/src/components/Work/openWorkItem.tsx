import {
  isRefusal,
  type RouteAnswer,
  type WorkCard,
} from "@bandstand/protocol";
import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useAnswer } from "../../hooks/useApi";
import { formatDateTime, t as translate, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  Card,
  Chip,
  closeOverlays,
  Column,
  EmptyState,
  Notice,
  openSheet,
  Row,
  Text,
  useIsWide,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { goTo } from "../Shell/goTo";
import { hostOf } from "./looks";
import { useWorkUpdates } from "./useWork";
import { Origin, StateChip } from "./WorkTile";

function Fact({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Row wrap justify="between" gap={2}>
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Row wrap shrink gap={1.5}>
        {typeof children === "string" ? (
          <Text variant="small">{children}</Text>
        ) : (
          children
        )}
      </Row>
    </Row>
  );
}

function Particulars({ item }: { item: RouteAnswer<"getWorkItem"> }) {
  const { t } = useTranslation("work");
  const { author, assignees, labels, description } = item;
  return (
    <>
      <Card gap={2.5}>
        {!!author && <Fact name={t("item.author")}>{author}</Fact>}
        <Fact name={t("item.assignees")}>
          {assignees.join(", ") || t("item.unassigned")}
        </Fact>
        {labels.length > 0 && (
          <Fact name={t("item.labels")}>
            {labels.map((label, index) => (
              <Chip key={index} label={label} />
            ))}
          </Fact>
        )}
        <Fact name={t("item.updated")}>{formatDateTime(item.updatedAt)}</Fact>
      </Card>
      <Text tone={description ? "secondary" : "muted"} selectable>
        {description || t("item.noDescription")}
      </Text>
    </>
  );
}

function Details({ itemId, card }: { itemId: string; card?: WorkCard }) {
  const { t } = useTranslation("work");
  const { data, error, refetch } = useAnswer("getWorkItem", { itemId });
  useWorkUpdates("getWorkItem");
  const wide = useIsWide();
  const isGone = isRefusal(error, "not_found");
  const item = isGone ? undefined : data;
  const shown = item ?? card;
  const pending = <Unloaded compact rows={3} query={{ error, refetch }} />;

  if (!shown) {
    if (!isGone) return pending;
    return (
      <EmptyState
        compact
        icon={LockIcon}
        title={t("item.hidden")}
        description={t("item.hiddenHint")}
      />
    );
  }
  const cardPath =
    !card &&
    item?.messageId &&
    paths.message({
      id: item.messageId,
      serverId: item.serverId,
      conversationId: item.channelId,
    });
  return (
    <>
      <Column gap={2} align="stretch">
        <Origin item={shown} />
        <Text variant="heading" size={20} selectable>
          {shown.title}
        </Text>
        <Row>
          <StateChip item={shown} />
        </Row>
      </Column>
      <Column row={wide} wrap={wide} gap={2}>
        <Button
          icon={ArrowSquareOutIcon}
          label={t("item.open", { host: hostOf(shown.url) })}
          onPress={() => Linking.openURL(shown.url)}
        />
        {!!cardPath && (
          <Button
            look="tinted"
            intent="neutral"
            icon={HashIcon}
            label={t("item.showCard")}
            onPress={() => {
              closeOverlays();
              goTo(cardPath);
            }}
          />
        )}
      </Column>
      {item && <Particulars item={item} />}
      {!item && (isGone ? <Notice text={t("item.unfollowed")} /> : pending)}
    </>
  );
}

/** A card from a channel is shown meanwhile, and in place of an item that is no longer followed. */
export function openWorkItem(
  { id, kind }: Pick<WorkCard, "id" | "kind">,
  card?: WorkCard,
): void {
  openSheet({
    title: translate(`work:kind.${kind}`),
    width: 560,
    content: () => <Details itemId={id} card={card} />,
  });
}
