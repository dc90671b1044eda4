import { View } from "react-native";
import { Row, useTheme } from "../../ui";

const HEIGHT_PT = 28;
const LOWEST_PT = 3;

interface Props {
  /** From 0 to 1, a bar each. */
  levels: number[];
  /** How much of it is lit, from 0 to 1. */
  played: number;
}

export function Waveform({ levels, played }: Props) {
  const { colors, intents } = useTheme();
  return (
    <Row flex justify="between" height={HEIGHT_PT} aria-hidden>
      {levels.map((level, bar) => (
        <View
          key={bar}
          style={{
            width: `${60 / levels.length}%`,
            maxWidth: 4,
            height: Math.max(LOWEST_PT, level * HEIGHT_PT),
            borderRadius: 2,
            backgroundColor:
              bar < played * levels.length
                ? intents.brand.fill
                : colors.outline,
          }}
        />
      ))}
    </Row>
  );
}
