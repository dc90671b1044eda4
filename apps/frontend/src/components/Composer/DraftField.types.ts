import type { Editor } from "./Editor";

export interface DraftFieldProps {
  editor: Editor;
  /** Also its spoken name. */
  placeholder: string;
  maxHeight: number;
  paddingVertical: number;
  /** A key on a PC's keyboard, pressed alone. Answers whether it was used. */
  onKey: (key: string) => boolean;
  /** The focus went somewhere other than a suggestion. */
  onLeave: () => void;
  /** The id of the suggestion that Enter would take. */
  activeSuggestionId?: string;
}
