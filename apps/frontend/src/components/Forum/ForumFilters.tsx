import { POST_ORDERS, type PostOrder } from "@bandstand/protocol";
import { CaretUpDownIcon } from "phosphor-react-native/src/icons/CaretUpDown";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Chip, Column, Divider, openChoices, Row } from "../../ui";
import { ChipRow } from "../Lists/ChipRow";

export interface PostFilter {
  order: PostOrder;
  tag?: string;
}

export function ForumFilters({
  channelId,
  value: { order, tag },
  onChange,
}: {
  channelId: string;
  value: PostFilter;
  onChange: (filter: PostFilter) => void;
}) {
  const { t } = useTranslation("boards");
  const inUse = useAnswer("listPostTags", { channelId }).data?.tags ?? [];
  // The chosen tag stays, so that it can be taken off after its last post has gone.
  const tags = tag && !inUse.includes(tag) ? [tag, ...inUse] : inUse;

  return (
    <Column py={2}>
      <ChipRow label={t("forum.filters")}>
        <Chip
          icon={CaretUpDownIcon}
          label={t(`forum.order.${order}`)}
          onPress={(anchor) =>
            openChoices({
              anchor,
              label: t("forum.sort"),
              options: POST_ORDERS.map((value) => ({
                value,
                label: t(`forum.order.${value}`),
              })),
              value: order,
              onChange: (chosen) => onChange({ order: chosen, tag }),
            })
          }
        />
        {tags.length > 0 && (
          <Row height={24} px={1}>
            <Divider vertical />
          </Row>
        )}
        {tags.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === tag}
            onPress={() =>
              onChange({ order, tag: name === tag ? undefined : name })
            }
          />
        ))}
      </ChipRow>
    </Column>
  );
}
