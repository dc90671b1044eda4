import { Column } from "../../ui";
import type { BodyProps } from "../Message/Body.types";
import { openWorkItem } from "./openWorkItem";
import { WorkTile } from "./WorkTile";

const MAX_WIDTH_PT = 460;

export function WorkPart({ message: { work }, onMenu }: BodyProps) {
  if (!work) return null;
  return (
    <Column py={0.5} maxWidth={MAX_WIDTH_PT}>
      <WorkTile
        item={work}
        onPress={() => openWorkItem(work, work)}
        onMenu={onMenu}
      />
    </Column>
  );
}
