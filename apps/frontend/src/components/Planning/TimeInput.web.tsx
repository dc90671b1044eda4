import { PLANNING_LIMITS } from "@bandstand/protocol";
import { RADII, TARGET_PT, typeStyle, useTheme } from "../../ui";
import type { TimeInputProps } from "./TimeInput.types";

const RANGE = { min: PLANNING_LIMITS.firstDay, max: PLANNING_LIMITS.lastDay };

/** The browser's own field, which can be typed into and has a picker. */
export function TimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: TimeInputProps) {
  const theme = useTheme();
  const { colors, dark } = theme;
  const { fontFamily, fontSize } = typeStyle(theme, "body");
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      {...(mode === "date" && RANGE)}
      style={{
        flexGrow: 1,
        minHeight: TARGET_PT,
        padding: "0 12px",
        border: `1px solid ${invalid ? colors.danger : colors.outline}`,
        borderRadius: RADII.md,
        background: colors.input,
        color: colors.text,
        colorScheme: dark ? "dark" : "light",
        fontFamily,
        fontSize,
      }}
    />
  );
}
