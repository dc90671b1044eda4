import type { CardFace } from "@bandstand/protocol";
import { FlashList } from "@shopify/flash-list";
import { computed } from "mobx";
import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useCallback } from "react";
import { View } from "react-native";
import { formatNumber, useTranslation } from "../../i18n";
import type { Lane } from "../../stores/boards/lanes";
import { Button, Column, IconButton, Row, Text, useTheme } from "../../ui";
import { useBoard } from "./boardContext";
import { openLaneMenu } from "./boardMenus";
import { openCardForm } from "./CardFormPage";
import { CardTile } from "./CardTile";

const TITLE_PT = 52;
const LEFT_BEHIND_OPACITY = 0.45;

export function LaneTitle({ lane }: { lane: Lane }) {
  const { colors } = useTheme();
  return (
    <Row grow shrink gap={2} ps={4} py={2} minHeight={TITLE_PT}>
      <Text role="heading" aria-level={2} variant="title" size={15} lines={2}>
        {lane.name}
      </Text>
      <Column px={2} py={0.5} radius="full" fill={colors.field}>
        <Text variant="caption" weight="medium" tone="secondary">
          {formatNumber(lane.cards.length)}
        </Text>
      </Column>
    </Row>
  );
}

function NoCards() {
  const { t } = useTranslation("boards");
  return (
    <Column px={2}>
      <Column p={5} radius="lg" bordered style={{ borderStyle: "dashed" }}>
        <Text variant="small" tone="muted" align="center">
          {t("column.empty")}
        </Text>
      </Column>
    </Column>
  );
}

export const LaneView = observer(function LaneView({
  lane,
  width,
}: {
  lane: Lane;
  width: number;
}) {
  const { t } = useTranslation("boards");
  const { board, drag, editable } = useBoard();
  const { id, name } = lane;
  const isHeld = computed(
    () => drag.held?.lane.id === id && !drag.held.card,
  ).get();
  const drawCard = useCallback(
    ({ item }: { item: CardFace }) => <CardTile card={item} laneId={id} />,
    [id],
  );

  return (
    <View
      ref={(whole) => drag.layout.holdLane(id, { whole })}
      role="group"
      aria-label={name}
      style={{ width, opacity: isHeld ? LEFT_BEHIND_OPACITY : 1 }}
    >
      <Column flex level="page" radius="xl">
        <Row pe={2}>
          <LaneTitle lane={lane} />
          {editable && (
            <IconButton
              size="sm"
              icon={DotsThreeIcon}
              label={t("column.menu", { name })}
              onPress={(anchor) => {
                if (!drag.swallowsPress) openLaneMenu(board, lane, anchor);
              }}
            />
          )}
        </Row>
        <View
          ref={(body) => drag.layout.holdLane(id, { body })}
          role={lane.cards.length > 0 ? "list" : undefined}
          collapsable={false}
          style={{ flex: 1 }}
        >
          <FlashList
            ref={(list) => drag.layout.holdLane(id, { list })}
            data={lane.cards}
            keyExtractor={(card) => card.id}
            renderItem={drawCard}
            // A card dropped at the top must appear there, not above the edge.
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={NoCards}
          />
        </View>
        <Column p={editable ? 2 : 1}>
          {editable && (
            <Button
              size="sm"
              look="bare"
              intent="neutral"
              icon={PlusIcon}
              label={t("card.add")}
              onPress={() => openCardForm(board, id)}
            />
          )}
        </Column>
      </Column>
    </View>
  );
});
