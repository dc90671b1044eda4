import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useMemo, useRef, useState } from "react";
import { ScrollView } from "react-native";
import {
  Column,
  Divider,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import type { EmojiChoice, EmojiSection } from "./catalogue";
import { Emoji } from "./Emoji";
import { LIST_PROPS } from "../Chat/listProps";

const EMOJI_PT = 26;
const MARGINS_PT = 16;

interface Line {
  id: string;
  section: EmojiSection;
  /** Absent on the line that is a section's heading. */
  emoji?: EmojiChoice[];
}

function linesOf(section: EmojiSection, columns: number): Line[] {
  const lines: Line[] = [{ id: section.id, section }];
  for (let start = 0; start < section.emoji.length; start += columns) {
    const emoji = section.emoji.slice(start, start + columns);
    lines.push({ id: `${section.id}/${start}`, section, emoji });
  }
  return lines;
}

interface Props {
  sections: EmojiSection[];
  onPick: (emoji: string) => void;
}

export function EmojiGrid({ sections, onPick }: Props) {
  const { textScale } = useTheme();
  const list = useRef<LegendListRef>(null);
  const [width, setWidth] = useState(0);
  const [currentId, setCurrentId] = useState(sections[0]?.id);
  const cell = Math.max(TARGET_PT, Math.round(EMOJI_PT * textScale * 1.4));
  const columns = Math.floor((width - MARGINS_PT) / cell);
  const lines = useMemo(
    () =>
      columns > 0
        ? sections.flatMap((section) => linesOf(section, columns))
        : [],
    [sections, columns],
  );

  const draw = ({ section, emoji }: Line) =>
    emoji ? (
      <Row px={2}>
        {emoji.map(({ text, label }) => (
          <Tappable
            key={text}
            center
            width={`${100 / columns}%`}
            height={cell}
            radius="md"
            label={label}
            onPress={() => onPick(text)}
          >
            <Emoji emoji={text} size={EMOJI_PT} />
          </Tappable>
        ))}
      </Row>
    ) : (
      <Column height={cell} justify="end" px={4} pb={1.5}>
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          tone="muted"
          numberOfLines={1}
        >
          {section.title}
        </Text>
      </Column>
    );

  return (
    <Column
      flex
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <LegendList
        ref={list}
        data={lines}
        extraData={cell}
        keyExtractor={({ id }) => id}
        getFixedItemSize={() => cell}
        recycleItems={false}
        renderItem={({ item }) => draw(item)}
        onFirstVisibleItemChanged={({ item }) => setCurrentId(item.section.id)}
        {...LIST_PROPS}
      />
      {sections.length > 1 && (
        <Column>
          <Divider />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: "space-between",
              padding: 4,
            }}
          >
            {sections.map(({ id, title, icon }) => (
              <Tappable
                key={id}
                center
                width={TARGET_PT}
                height={TARGET_PT}
                radius="md"
                label={title}
                tooltip={title}
                selected={id === currentId}
                onPress={() =>
                  list.current?.scrollToKey({ key: id, animated: false })
                }
              >
                <Icon
                  glyph={icon}
                  tone={id === currentId ? "brand" : "muted"}
                />
              </Tappable>
            ))}
          </ScrollView>
        </Column>
      )}
    </Column>
  );
}
