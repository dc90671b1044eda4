import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowLineUpIcon } from "phosphor-react-native/src/icons/ArrowLineUp";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { heirOf, type CardFace } from "@bandstand/protocol";
import { t } from "../../i18n";
import { findCard, type Lane } from "../../stores/boards/lanes";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import { confirm, openMenu, type Anchor } from "../../ui";
import { glyphOf } from "../Work/looks";
import { openWorkItem } from "../Work/openWorkItem";
import { openCardForm } from "./CardFormPage";
import { openColumnForm } from "./ColumnFormPage";
import { openLinkPicker } from "./WorkLink";

async function deleteCard(board: LiveBoard, card: CardFace): Promise<void> {
  const sure = await confirm({
    title: t("boards:card.deleteQuestion"),
    message: t("boards:card.deleteWarning", { title: card.title }),
    confirmLabel: t("delete"),
    danger: true,
  });
  if (sure) await board.deleteCard(card.id);
}

/** Offers every move that a drag can make, for those who cannot drag. */
export function openCardMenu(
  board: LiveBoard,
  cardId: string,
  anchor: Anchor,
): void {
  const { lanes } = board;
  const place = findCard(lanes, cardId);
  if (!place) return;
  const { lane, card, position } = place;
  const { work } = card;
  const moveTo = (to: number) => () => board.moveCard(cardId, lane.id, to);

  openMenu({
    title: card.title,
    anchor,
    groups: [
      [
        {
          label: t("boards:card.edit"),
          icon: PencilSimpleIcon,
          onPress: () => openCardForm(board, lane.id, card),
        },
        work && {
          label: t("work:link.view", { reference: work.reference }),
          icon: glyphOf(work),
          onPress: () => openWorkItem(work),
        },
        {
          label: t(work ? "work:link.change" : "work:link.add"),
          icon: LinkIcon,
          onPress: () => openLinkPicker(board, card),
        },
        work && {
          label: t("work:link.remove", { reference: work.reference }),
          icon: LinkBreakIcon,
          onPress: () =>
            board.linkCard(cardId, { itemId: null, doneColumn: null }),
        },
      ],
      [
        position > 1 && {
          label: t("boards:card.moveTop"),
          icon: ArrowLineUpIcon,
          onPress: moveTo(0),
        },
        position > 0 && {
          label: t("boards:card.moveUp"),
          icon: ArrowUpIcon,
          onPress: moveTo(position - 1),
        },
        position < lane.cards.length - 1 && {
          label: t("boards:card.moveDown"),
          icon: ArrowDownIcon,
          onPress: moveTo(position + 1),
        },
      ],
      lanes.map(
        (other, index) =>
          other !== lane && {
            label: t("boards:card.moveTo", { name: other.name }),
            icon: index < lanes.indexOf(lane) ? ArrowLeftIcon : ArrowRightIcon,
            onPress: () => board.moveCard(cardId, other.id, 0),
          },
      ),
      [
        {
          label: t("boards:card.delete"),
          icon: TrashIcon,
          danger: true,
          onPress: () => deleteCard(board, card),
        },
      ],
    ],
  });
}

async function deleteLane(board: LiveBoard, lane: Lane): Promise<void> {
  const count = lane.cards.length;
  const heir = heirOf(board.lanes, lane.id);
  const sure =
    count === 0 ||
    !heir ||
    (await confirm({
      title: t("boards:column.deleteQuestion", { name: lane.name }),
      message: t("boards:column.deleteWarning", { count, name: heir.name }),
      confirmLabel: t("delete"),
      danger: true,
    }));
  if (sure) await board.deleteColumn(lane.id);
}

export function openLaneMenu(
  board: LiveBoard,
  lane: Lane,
  anchor: Anchor,
): void {
  const position = board.lanes.findIndex(({ id }) => id === lane.id);
  openMenu({
    title: lane.name,
    anchor,
    groups: [
      [
        {
          label: t("boards:column.rename"),
          icon: PencilSimpleIcon,
          onPress: () => openColumnForm(board, lane),
        },
        position > 0 && {
          label: t("boards:column.moveEarlier"),
          icon: ArrowLeftIcon,
          onPress: () => board.moveColumn(lane.id, position - 1),
        },
        position < board.lanes.length - 1 && {
          label: t("boards:column.moveLater"),
          icon: ArrowRightIcon,
          onPress: () => board.moveColumn(lane.id, position + 1),
        },
      ],
      [
        {
          label: t("boards:column.delete"),
          icon: TrashIcon,
          danger: true,
          onPress: () => deleteLane(board, lane),
        },
      ],
    ],
  });
}
