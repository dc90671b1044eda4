import type { ReactNode } from "react";
import { Column } from "../base/Box";
import { Text } from "../base/Text";
import type { Tone } from "../theme/theme";

export interface FieldProps {
  label: string;
  hint?: string;
  hintTone?: Tone;
  /** Takes the hint's place. */
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  hintTone = "muted",
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  return (
    <Column gap={1.5}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text
          id={noteId}
          variant="small"
          tone="danger"
          role="alert"
          aria-live="polite"
        >
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="small" tone={hintTone}>
          {hint}
        </Text>
      )}
    </Column>
  );
}
