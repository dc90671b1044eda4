import type { CardFace } from "@bandstand/protocol";
import { t } from "../../i18n";
import { findCard } from "../../stores/boards/lanes";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import { Field, openSheet, Text } from "../../ui";
import { PersonTag } from "../Lists/PersonTag";
import { LinkedItemRow } from "./WorkLink";

/** The whole of a card, for someone who cannot change it. */
export function openCardDetails(board: LiveBoard, opened: CardFace): void {
  openSheet({
    title: findCard(board.lanes, opened.id)?.lane.name,
    content: () => {
      const { title, description, assigneeId } =
        findCard(board.lanes, opened.id)?.card ?? opened;
      return (
        <>
          <Text variant="heading" size={20} selectable>
            {title}
          </Text>
          {!!description && (
            <Text tone="secondary" selectable>
              {description}
            </Text>
          )}
          <Field label={t("boards:card.assignee")}>
            {assigneeId ? (
              <PersonTag
                variant="body"
                userId={assigneeId}
                serverId={board.serverId}
              />
            ) : (
              <Text tone="muted">{t("boards:card.unassigned")}</Text>
            )}
          </Field>
          <LinkedItemRow board={board} cardId={opened.id} />
        </>
      );
    },
  });
}
