import type { Grammar } from "./grammars";
import type { Piece } from "./highlight";

export async function colour(code: string, grammar: Grammar): Promise<Piece[]> {
  return (await import("./highlight")).highlight(code, grammar);
}
