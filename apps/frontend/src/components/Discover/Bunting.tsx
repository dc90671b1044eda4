import { memo } from "react";
import { Path, Svg } from "react-native-svg";
import { Column, identityColor, useTheme } from "../../ui";

export const BANNER_PT = 88;
const WIDTH = 480;
const FLAGS_PER_LINE = 15;
const FLAG_LENGTH = 22;
/** How much of its stretch of line a flag takes. */
const FLAG_SHARE = 0.72;
const FLAG_OPACITIES = [0.55, 0.2, 0.36];

/** The heights of its two ends, and how far its middle hangs below them. */
interface Line {
  from: number;
  to: number;
  sag: number;
}

function pointOn({ from, to, sag }: Line, share: number): [number, number] {
  const y = from + (to - from) * share + 4 * sag * share * (1 - share);
  return [WIDTH * share, y];
}

function flagPath(line: Line, index: number): string {
  const [x1, y1] = pointOn(line, index / FLAGS_PER_LINE);
  const [x2, y2] = pointOn(line, (index + FLAG_SHARE) / FLAGS_PER_LINE);
  // The tip stands square to the line.
  const reach = FLAG_LENGTH / Math.hypot(x2 - x1, y2 - y1);
  const tipX = (x1 + x2) / 2 - (y2 - y1) * reach;
  const tipY = (y1 + y2) / 2 + (x2 - x1) * reach;
  return `M${x1} ${y1}L${x2} ${y2}L${tipX} ${tipY}Z`;
}

function linePath({ from, to, sag }: Line): string {
  return `M0 ${from}Q${WIDTH / 2} ${(from + to) / 2 + 2 * sag} ${WIDTH} ${to}`;
}

/** Flags strung across a server's own colour. Its id decides how they hang. */
export const Bunting = memo(function Bunting({ id }: { id: string }) {
  const ink = useTheme().colors.onMedia;
  const chance = (digit: number) => parseInt(id.at(-digit) ?? "0", 16) / 15;
  const lean = 56 * (chance(1) - 0.5);
  const line = { from: -4 - lean, to: -4 + lean, sag: 22 + 16 * chance(2) };

  return (
    <Column aria-hidden height={BANNER_PT} fill={identityColor(id)}>
      <Svg
        width="100%"
        height={BANNER_PT}
        viewBox={`0 0 ${WIDTH} ${BANNER_PT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Path d={linePath(line)} fill="none" stroke={ink} opacity={0.5} />
        {Array.from({ length: FLAGS_PER_LINE }, (_, index) => (
          <Path
            key={index}
            d={flagPath(line, index)}
            fill={ink}
            opacity={FLAG_OPACITIES[index % FLAG_OPACITIES.length]}
          />
        ))}
      </Svg>
    </Column>
  );
});
