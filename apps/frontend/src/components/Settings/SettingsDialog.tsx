import { useCallback, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import {
  Column,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import type { SettingsEntry } from "./settings.types";

const DIALOG_PT = { maxWidth: 1100, maxHeight: 760 };
const SIDEBAR_PT = 264;
const LARGE_TEXT_SIDEBAR_PT = 320;

/** Each page is a route with a sidebar of its own, which takes over from the last. By title. */
const sidebarOffsets = new Map<string, number>();

interface Props {
  title: string;
  summary: ReactNode;
  sections: { title?: string; entries: SettingsEntry[] }[];
  selectedId: string | undefined;
  onChoose: (entry: SettingsEntry) => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function SettingsDialog({
  title,
  summary,
  sections,
  selectedId,
  onChoose,
  onClose,
  children,
}: Props) {
  const { colors, largeText } = useTheme();
  const resumeScroll = useCallback(
    (sidebar: ScrollView | null) =>
      sidebar?.scrollTo({ y: sidebarOffsets.get(title), animated: false }),
    [title],
  );
  const row = (entry: SettingsEntry) => {
    const selected = entry.id === selectedId;
    const danger = entry.danger ? "danger" : undefined;
    return (
      <Tappable
        key={entry.id}
        row
        gap={3}
        px={3}
        py={1}
        minHeight={TARGET_PT}
        radius="md"
        selected={selected}
        onPress={() => onChoose(entry)}
      >
        <Icon
          glyph={entry.icon}
          size={18}
          tone={danger ?? (selected ? "brand" : "muted")}
        />
        <Text
          flex
          variant="label"
          tone={danger ?? (selected ? "text" : "secondary")}
        >
          {entry.title}
        </Text>
      </Tappable>
    );
  };

  return (
    <Column flex center p={6} fill={colors.scrim}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { cursor: "auto" }]}
      />
      <Row
        role="region"
        aria-label={title}
        flex
        align="stretch"
        width="100%"
        level="page"
        radius="xl"
        bordered
        shadow
        clip
        {...DIALOG_PT}
      >
        <Column
          role="navigation"
          aria-label={title}
          width={largeText ? LARGE_TEXT_SIDEBAR_PT : SIDEBAR_PT}
        >
          <ScrollView
            ref={resumeScroll}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) =>
              sidebarOffsets.set(title, nativeEvent.contentOffset.y)
            }
          >
            <Column p={3} gap={2.5}>
              {summary}
              {sections.map((section, index) => (
                <Column key={index}>
                  {!!section.title && (
                    <Column px={3} pb={1}>
                      <Text
                        role="heading"
                        aria-level={2}
                        variant="overline"
                        tone="muted"
                      >
                        {section.title}
                      </Text>
                    </Column>
                  )}
                  {section.entries.map(row)}
                </Column>
              ))}
            </Column>
          </ScrollView>
        </Column>
        <Column flex role="main">
          {children}
        </Column>
      </Row>
    </Column>
  );
}
