import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { Column } from "../base/Box";
import { feel } from "../base/feel";
import { Icon } from "../base/Icon";
import { MotionView } from "../base/MotionView";
import { ListRow, type ListRowProps } from "../layout/ListRow";
import { EXIT_MS, RADII, TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

const THUMB_PT = 18;

interface ToggleProps {
  value: boolean | undefined;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}
type RowProps = Omit<ListRowProps, "onPress" | "trailing" | "value">;

const flipping = (value: boolean, onChange: ToggleProps["onChange"]) => () => {
  feel("tick");
  return onChange(!value);
};

/** An outline when off, and a brand fill when on. */
function useMark(on: boolean) {
  const { colors, intents } = useTheme();
  return {
    ink: on ? intents.brand.on : colors.muted,
    frame: {
      borderWidth: 2,
      borderColor: on ? intents.brand.fill : colors.outline,
      backgroundColor: on ? intents.brand.fill : colors.hover,
    },
  };
}

function Track({ on }: { on: boolean }) {
  const { rtl } = useTheme();
  const { ink, frame } = useMark(on);
  const travel = rtl ? -THUMB_PT : THUMB_PT;
  return (
    <Column width={TARGET_PT} p={0.5} radius="full" style={frame}>
      <MotionView
        motion={{
          transitionProperty: "transform",
          transitionDuration: `${EXIT_MS}ms`,
        }}
        style={{
          width: THUMB_PT,
          height: THUMB_PT,
          borderRadius: RADII.full,
          backgroundColor: ink,
          transform: [{ translateX: on ? travel : 0 }],
        }}
      />
    </Column>
  );
}

export function SwitchRow({
  value = false,
  onChange,
  ...row
}: ToggleProps & RowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<Track on={value} />}
      onPress={flipping(value, onChange)}
      {...row}
    />
  );
}

export function CheckboxRow({
  value = false,
  onChange,
  ...row
}: ToggleProps & RowProps) {
  const { ink, frame } = useMark(value);
  const box = (
    <Column center width={24} height={24} radius="sm" style={frame}>
      {value && <Icon glyph={CheckIcon} size={15} color={ink} />}
    </Column>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      trailing={box}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

export function RadioRow({
  checked,
  ...row
}: RowProps & { checked: boolean; onPress: () => unknown }) {
  const { ink, frame } = useMark(checked);
  const ring = (
    <Column center width={24} height={24} radius="full" style={frame}>
      {checked && <Column width={10} height={10} radius="full" fill={ink} />}
    </Column>
  );
  return (
    <ListRow role="radio" aria-checked={checked} trailing={ring} {...row} />
  );
}
