import { useMemo } from "react";
import { Path, Svg } from "react-native-svg";
import { encode } from "uqr";
import { Column } from "../base/Box";
import { useTheme } from "../theme/useTheme";

const QUIET_ZONE_MODULES = 4;

/** Black on white in every theme, which is what scanners expect. */
export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number;
}) {
  const { colors } = useTheme();
  const { modules, path } = useMemo(() => {
    const code = encode(value, { ecc: "M", border: QUIET_ZONE_MODULES });
    const squares = code.data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { modules: code.size, path: squares.join("") };
  }, [value]);
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      width={size}
      height={size}
      radius="lg"
      clip
      fill={colors.onMedia}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={colors.media} />
      </Svg>
    </Column>
  );
}
