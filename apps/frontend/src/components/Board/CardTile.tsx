import type { CardFace } from "@bandstand/protocol";
import { computed } from "mobx";
import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { useTranslation } from "../../i18n";
import { Column, IconButton, Tappable, Text, type Anchor } from "../../ui";
import { PersonTag } from "../Lists/PersonTag";
import { useBoard } from "./boardContext";
import { CARD_GAP_PT, LANE_PADDING_PT } from "./BoardLayout";
import { openCardMenu } from "./boardMenus";
import { openCardDetails } from "./CardDetailsPage";
import { openCardForm } from "./CardFormPage";
import { LinkedState } from "./WorkLink";

const LEFT_BEHIND_OPACITY = 0.35;

export const CardSummary = observer(function CardSummary({
  card,
}: {
  card: CardFace;
}) {
  const { board, editable } = useBoard();
  return (
    <Column p={3} gap={1.5}>
      <Column pe={editable ? 7 : 0}>
        <Text variant="label" size={15}>
          {card.title}
        </Text>
      </Column>
      {!!card.description && (
        <Text variant="small" size={13} tone="muted" lines={2}>
          {card.description}
        </Text>
      )}
      {card.work && <LinkedState work={card.work} />}
      {card.assigneeId && (
        <Column pt={1}>
          <PersonTag userId={card.assigneeId} serverId={board.serverId} />
        </Column>
      )}
    </Column>
  );
});

export const CardTile = observer(function CardTile({
  card,
  laneId,
}: {
  card: CardFace;
  laneId: string;
}) {
  const { t } = useTranslation("boards");
  const { board, drag, editable } = useBoard();
  const isHeld = computed(() => drag.held?.card?.id === card.id).get();
  const openMenu = (anchor: Anchor) => {
    if (!drag.swallowsPress) openCardMenu(board, card.id, anchor);
  };
  const open = () => {
    if (drag.swallowsPress) return;
    if (editable) openCardForm(board, laneId, card);
    else openCardDetails(board, card);
  };

  return (
    <Column
      role="listitem"
      style={{
        paddingHorizontal: LANE_PADDING_PT,
        paddingBottom: CARD_GAP_PT,
        opacity: isHeld ? LEFT_BEHIND_OPACITY : 1,
      }}
    >
      <Tappable
        level="card"
        radius="lg"
        bordered
        onPress={open}
        onMenu={editable ? openMenu : undefined}
        // A long press lifts the card instead.
        onLongPress={undefined}
      >
        <CardSummary card={card} />
      </Tappable>
      {editable && (
        <IconButton
          size="sm"
          icon={DotsThreeIcon}
          label={t("card.menu", { title: card.title })}
          tooltip={t("card.options")}
          style={{ position: "absolute", top: 0, end: LANE_PADDING_PT }}
          onPress={openMenu}
        />
      )}
    </Column>
  );
});
