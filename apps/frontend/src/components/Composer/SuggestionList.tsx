import { useEffect, useRef } from "react";
import { Platform, ScrollView } from "react-native";
import { useTranslation } from "../../i18n";
import { Column, Tappable, TARGET_PT, Text } from "../../ui";
import type { Autocomplete } from "./useAutocomplete";

/** The half row shows that there is more to scroll to. */
const ROWS_IN_VIEW = 5.5;
/** Phones have no such role. */
const LIST_ROLE = Platform.select<object>({ web: { role: "listbox" } });

export function SuggestionList({
  autocomplete: { suggestions, activeIndex, activeId, take },
}: {
  autocomplete: Autocomplete;
}) {
  const { t } = useTranslation("chat");
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const y = (activeIndex - Math.floor(ROWS_IN_VIEW / 2)) * TARGET_PT;
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, [activeIndex]);

  if (suggestions.length === 0) return null;
  return (
    <Column
      level="floating"
      radius="lg"
      bordered
      shadow
      clip
      style={{
        position: "absolute",
        bottom: "100%",
        start: 0,
        end: 0,
        marginBottom: 6,
      }}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: ROWS_IN_VIEW * TARGET_PT }}
      >
        <Column p={1} aria-label={t("suggestions.label")} {...LIST_ROLE}>
          {suggestions.map((suggestion, index) => (
            <Tappable
              key={index}
              id={index === activeIndex ? activeId : undefined}
              role="option"
              selected={index === activeIndex}
              row
              gap={2}
              px={2}
              minHeight={TARGET_PT}
              radius="md"
              onPress={() => take(suggestion)}
            >
              <Column center minWidth={28}>
                {suggestion.picture}
              </Column>
              <Text variant="label" numberOfLines={1}>
                {suggestion.title}
              </Text>
              <Text
                flex
                variant="caption"
                tone="muted"
                align="end"
                numberOfLines={1}
              >
                {suggestion.detail}
              </Text>
            </Tappable>
          ))}
        </Column>
      </ScrollView>
    </Column>
  );
}
