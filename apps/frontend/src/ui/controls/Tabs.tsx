import { Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable } from "../base/Tappable";
import { Text } from "../base/Text";
import { Badge } from "../display/Badge";
import { RADII, TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface TabsProps<T> {
  /** Spoken name of the whole set. */
  label: string;
  options: readonly { value: T; label: string; icon?: Glyph; count?: number }[];
  value: T;
  onChange: (value: T) => void;
  look?: "underlined" | "segmented";
  /** The labels become tooltips. */
  iconsOnly?: boolean;
}

/** Tabs share the width, and wrap onto more lines rather than being cut. */
export function Tabs<T extends string>({
  label,
  options,
  value,
  onChange,
  look = "underlined",
  iconsOnly,
}: TabsProps<T>) {
  const { colors, largeText } = useTheme();
  const segmented = look === "segmented";
  const radius = segmented ? "sheet" : "none";
  return (
    <Row
      role="tablist"
      aria-label={label}
      wrap
      align="stretch"
      radius={radius}
      fill={segmented ? colors.hover : undefined}
    >
      {options.map((tab) => {
        const selected = tab.value === value;
        const edge = segmented
          ? {
              borderWidth: 1,
              borderColor: selected ? colors.brand : "transparent",
            }
          : {
              borderTopLeftRadius: RADII.md,
              borderTopRightRadius: RADII.md,
              borderBottomWidth: 2,
              borderColor: selected ? colors.brand : colors.border,
            };
        return (
          <Tappable
            key={tab.value}
            role="tab"
            label={iconsOnly ? tab.label : undefined}
            tooltip={iconsOnly ? tab.label : undefined}
            selected={selected}
            onPress={() => onChange(tab.value)}
            row
            center
            grow
            gap={1.5}
            px={3}
            py={1}
            minHeight={TARGET_PT}
            maxWidth="100%"
            radius={radius}
            tint={selected && (segmented || tab.icon) ? "brand" : undefined}
            fill={undefined}
            style={edge}
          >
            {tab.icon && !(largeText && !iconsOnly) && (
              <Icon
                glyph={tab.icon}
                size={iconsOnly ? 22 : 18}
                tone={selected ? "brand" : "muted"}
              />
            )}
            {!iconsOnly && (
              <Text
                variant="label"
                tone={selected ? "text" : "muted"}
                selectable={false}
              >
                {tab.label}
              </Text>
            )}
            <Badge count={tab.count ?? 0} />
          </Tappable>
        );
      })}
    </Row>
  );
}
