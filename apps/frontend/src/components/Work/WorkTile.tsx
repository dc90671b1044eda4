import type { WorkCard } from "@bandstand/protocol";
import { formatRelative, useTranslation } from "../../i18n";
import {
  Chip,
  Column,
  Icon,
  Row,
  Tappable,
  Text,
  type TappableProps,
} from "../../ui";
import { glyphOf, PROVIDER_MARKS, STATE_INTENTS } from "./looks";

const LABELS_SHOWN = 3;

export function StateChip({
  item,
}: {
  item: Pick<WorkCard, "kind" | "state">;
}) {
  const { t } = useTranslation("work");
  return (
    <Chip
      icon={glyphOf(item)}
      intent={STATE_INTENTS[item.state]}
      label={t(`states.${item.state}`)}
    />
  );
}

export function Origin({ item }: { item: WorkCard }) {
  const { t } = useTranslation("work");
  return (
    <Row gap={1.5}>
      <Icon glyph={PROVIDER_MARKS[item.provider]} size={14} tone="muted" />
      <Column flex>
        <Text variant="caption" tone="muted">
          {`${item.project} · ${t(`kind.${item.kind}`)} ${item.reference}`}
        </Text>
      </Column>
    </Row>
  );
}

interface Props extends Pick<TappableProps, "onPress" | "onMenu"> {
  item: WorkCard & { labels?: string[] };
  /** In a channel, the message already has a time. */
  showsTime?: boolean;
}

/** One item, as both the channel and the feed draw it. */
export function WorkTile({ item, showsTime, ...press }: Props) {
  const { t } = useTranslation("work");
  const { author, labels = [] } = item;
  const byline = [
    author && t("item.by", { author }),
    showsTime && formatRelative(item.updatedAt),
  ];
  return (
    <Tappable level="card" radius="lg" bordered p={3} gap={2} {...press}>
      <Column gap={1}>
        <Origin item={item} />
        <Text weight="medium" lines={3} selectable={false}>
          {item.title}
        </Text>
      </Column>
      <Row wrap gap={1.5}>
        <StateChip item={item} />
        {labels.slice(0, LABELS_SHOWN).map((label, index) => (
          <Chip key={index} label={label} />
        ))}
        <Text variant="caption" tone="muted">
          {byline.filter(Boolean).join(" · ")}
        </Text>
      </Row>
    </Tappable>
  );
}
