import type { CardFace, WorkItem, WorkLink } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useState } from "react";
import { t as translate, useTranslation } from "../../i18n";
import { findCard } from "../../stores/boards/lanes";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import {
  Button,
  ListGroup,
  ListRow,
  openSheet,
  RadioRow,
  Row,
  Text,
  type Sheet,
} from "../../ui";
import { openWorkItem } from "../Work/openWorkItem";
import { WorkBrowser } from "../Work/WorkBrowser";
import { StateChip, WorkTile } from "../Work/WorkTile";

export function LinkedState({ work }: { work: WorkLink }) {
  return (
    <Row wrap gap={1.5}>
      <StateChip item={work} />
      <Text variant="caption" tone="muted">
        {work.reference}
      </Text>
    </Row>
  );
}

/** In an opened card: its item, and where it will take the card. */
export const LinkedItemRow = observer(function LinkedItemRow({
  board,
  cardId,
}: {
  board: LiveBoard;
  cardId: string;
}) {
  const { t } = useTranslation("work");
  const work = findCard(board.lanes, cardId)?.card.work;
  if (!work) return null;
  const lane = board.lanes.find(({ id }) => id === work.doneColumn);
  return (
    <ListGroup>
      <ListRow
        title={`${t(`kind.${work.kind}`)} ${work.reference}`}
        description={lane && t("link.moves", { name: lane.name })}
        trailing={<StateChip item={work} />}
        onPress={() => openWorkItem(work)}
      />
    </ListGroup>
  );
});

const DoneColumnPage = observer(function DoneColumnPage({
  board,
  card,
  item,
  sheet,
}: {
  board: LiveBoard;
  card: CardFace;
  item: WorkItem;
  sheet: Sheet;
}) {
  const { t } = useTranslation("work");
  const [doneColumn, setDoneColumn] = useState(
    card.work ? card.work.doneColumn : (board.lanes.at(-1)?.id ?? null),
  );
  return (
    <>
      <WorkTile item={item} onPress={() => openWorkItem(item)} />
      <ListGroup role="radiogroup" title={t("link.when")}>
        {board.lanes.map(({ id, name }) => (
          <RadioRow
            key={id}
            title={t("link.move", { name })}
            checked={id === doneColumn}
            onPress={() => setDoneColumn(id)}
          />
        ))}
        <RadioRow
          title={t("link.stay")}
          checked={doneColumn === null}
          onPress={() => setDoneColumn(null)}
        />
      </ListGroup>
      <Button
        label={t("link.submit")}
        onPress={() =>
          board
            .linkCard(card.id, { itemId: item.id, doneColumn })
            .then(sheet.close)
        }
      />
    </>
  );
});

export function openLinkPicker(board: LiveBoard, card: CardFace): void {
  const page = {
    title: translate("work:link.add"),
    subtitle: card.title,
    size: "tall",
    width: 560,
  } as const;
  openSheet({
    ...page,
    scroll: false,
    content: (sheet) => (
      <WorkBrowser
        serverId={board.serverId}
        onChoose={(item) =>
          sheet.push({
            ...page,
            content: () => (
              <DoneColumnPage
                board={board}
                card={card}
                item={item}
                sheet={sheet}
              />
            ),
          })
        }
      />
    ),
  });
}
