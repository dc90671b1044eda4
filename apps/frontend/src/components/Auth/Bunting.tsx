import { Path, Svg } from "react-native-svg";
import { Column, useTheme } from "../../ui";

const SWAGS = 3;
const SWAG_WIDTH = 150;
const SAG = 16;
const FLAGS_PER_SWAG = 6;
const WIDTH = SWAGS * SWAG_WIDTH;
const HEIGHT = 36;
const FLAG = "M-8 0H8L0 18Z";
const CORD = `M0 0${`q${SWAG_WIDTH / 2} ${2 * SAG} ${SWAG_WIDTH} 0`.repeat(SWAGS)}`;

/** Each flag hangs square to the parabola of its cord. */
const PLACINGS = Array.from({ length: SWAGS * FLAGS_PER_SWAG }, (_, index) => {
  const swags = (index + 0.5) / FLAGS_PER_SWAG;
  const along = swags % 1;
  const drop = 4 * SAG * along * (1 - along);
  const slope = (4 * SAG * (1 - 2 * along)) / SWAG_WIDTH;
  const degrees = (Math.atan(slope) * 180) / Math.PI;
  return `translate(${swags * SWAG_WIDTH} ${drop}) rotate(${degrees})`;
});

/** A string of flags in the theme's colours, as wide as its parent. */
export function Bunting() {
  const { colors, intents } = useTheme();
  const cloths = [intents.brand, intents.danger, intents.info, intents.success];
  return (
    <Column aria-hidden width="100%" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={CORD} fill="none" stroke={colors.outline} />
        {PLACINGS.map((placing, index) => (
          <Path
            key={placing}
            d={FLAG}
            transform={placing}
            fill={cloths[index % cloths.length]?.fill}
          />
        ))}
      </Svg>
    </Column>
  );
}
