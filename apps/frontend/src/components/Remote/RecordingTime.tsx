import { usePolled } from "../../hooks/usePolled";
import { formatDuration } from "../../i18n";
import { Text, type TextProps } from "../../ui";

const TICK_MS = 250;

interface Props extends TextProps {
  since: number;
  /** The desktop's clock. */
  now: () => number;
}

export function RecordingTime({ since, now, ...rest }: Props) {
  const seconds = usePolled(() => Math.floor((now() - since) / 1000), TICK_MS);
  return (
    <Text role="timer" style={{ fontVariant: ["tabular-nums"] }} {...rest}>
      {formatDuration(Math.max(0, seconds))}
    </Text>
  );
}
