import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import { ScrollView } from "react-native";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  Row,
  Skeleton,
  SkeletonPulse,
} from "../../ui";
import { useBoard } from "./boardContext";
import { openColumnForm } from "./ColumnFormPage";

const STARTER_COLUMNS = ["todo", "doing", "done"] as const;
const SKELETON_CARDS_PT = [[84, 48, 64], [64, 84], [48]];

export function BoardSkeleton({ laneWidth }: { laneWidth: number }) {
  return (
    <SkeletonPulse>
      <Row align="start" gap={3} p={3} clip>
        {SKELETON_CARDS_PT.map((heights, lane) => (
          <Column key={lane} width={laneWidth} p={2} gap={2}>
            <Column p={2} pb={3}>
              <Skeleton width="40%" />
            </Column>
            {heights.map((height) => (
              <Skeleton key={height} height={height} radius="lg" />
            ))}
          </Column>
        ))}
      </Row>
    </SkeletonPulse>
  );
}

export function NoColumns() {
  const { t } = useTranslation("boards");
  const { board, editable } = useBoard();
  const addStarters = async () => {
    for (const key of STARTER_COLUMNS) {
      await board.addColumn(board.makeId(), t(`board.starter.${key}`));
    }
  };
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon={KanbanIcon}
        title={t("board.empty")}
        description={t(editable ? "board.emptyHint" : "board.emptyWait")}
      >
        {editable && (
          <>
            <Button label={t("board.useStarters")} onPress={addStarters} />
            <Button
              look="tinted"
              intent="neutral"
              label={t("column.add")}
              onPress={() => openColumnForm(board)}
            />
          </>
        )}
      </EmptyState>
    </ScrollView>
  );
}
