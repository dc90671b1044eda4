import { PLANNING_LIMITS } from "@bandstand/protocol";
import { wallTimeOf } from "@bandstand/protocol/schedule";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { formatAs, ownLocale, useTranslation } from "../../i18n";
import { Tappable, TARGET_PT, Text, useTheme } from "../../ui";
import type { TimeInputProps } from "./TimeInput.types";
import { wallMs } from "./when";

const { firstDay, lastDay } = PLANNING_LIMITS;

export function TimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: TimeInputProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const isDate = mode === "date";
  const at = wallMs(isDate ? `${value}T00:00` : `${firstDay}T${value}`);
  const picker = {
    mode,
    value: new Date(at),
    // In the device's zone, the picker would quietly move a time that a clock change skips.
    timeZoneName: "UTC",
    ...(isDate && {
      minimumDate: new Date(firstDay),
      maximumDate: new Date(lastDay),
    }),
    onValueChange: (_: unknown, picked: Date) => {
      const [date = "", time = ""] = wallTimeOf(picked.getTime(), "UTC").split(
        "T",
      );
      onChange(isDate ? date : time);
    },
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={ownLocale()}
        themeVariant={dark ? "dark" : "light"}
        accentColor={colors.brand}
        accessibilityLabel={label}
        style={{ minHeight: TARGET_PT }}
      />
    );
  }
  const text = formatAs(isDate ? "dayOfYear" : "time", at, "UTC");
  return (
    <Tappable
      grow
      justify="center"
      px={3}
      py={2}
      minHeight={TARGET_PT}
      radius="md"
      bordered
      fill={colors.input}
      style={{ borderColor: invalid ? colors.danger : colors.outline }}
      label={t("labelled", { label, value: text })}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text>{text}</Text>
    </Tappable>
  );
}
