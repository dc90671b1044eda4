import { createContext, use } from "react";
import type { LiveBoard } from "../../stores/boards/LiveBoard";
import type { Drag } from "./Drag";

interface BoardScope {
  board: LiveBoard;
  drag: Drag;
  /** False without the permission to send, and while offline. */
  editable: boolean;
}

export const BoardContext = createContext<BoardScope | undefined>(undefined);

export function useBoard(): BoardScope {
  const scope = use(BoardContext);
  if (!scope) throw new Error("useBoard needs a BoardView above it");
  return scope;
}
