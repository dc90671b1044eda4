import type { ReactNode } from "react";
import {
  Column,
  Divider,
  Row,
  Text,
  useTheme,
  type TextProps,
  type Tone,
} from "../../ui";
import { CodeBlock } from "./CodeBlock";
import type { Audience } from "./mentions";
import { parseBody, type Block, type Span } from "./parse";
import { DIRECTION_MARKS, directionOf, isOnlyEmoji } from "./reading";
import { Spans } from "./Spans";

const HEADING_SIZES_PT = [24, 20, 18];
const SMALL_HEADING_PT = 16;
const EMOJI_PT = 20;
const LARGE_EMOJI_PT = 40;
const MARKER_PT = 18;
const AS_WIDE_AS_ITS_WORDS = {
  alignSelf: "flex-start",
  maxWidth: "100%",
} as const;

interface Shared {
  audience: Audience;
  tone?: Tone;
}

function Line({
  spans,
  audience,
  suffix,
  ...text
}: Shared & TextProps & { spans: Span[]; suffix?: ReactNode }) {
  const ambient = useTheme().rtl ? "rtl" : "ltr";
  const direction = directionOf(spans) ?? ambient;
  // Platforms take a line's direction from its first letter, which may be in a name.
  const needsMark =
    !!audience.mentions?.length && !directionOf(spans.slice(0, 1));
  return (
    <Text
      align={direction === ambient ? "start" : "end"}
      style={AS_WIDE_AS_ITS_WORDS}
      {...text}
    >
      {needsMark && spans.length > 1 && DIRECTION_MARKS[direction]}
      <Spans
        spans={spans}
        audience={audience}
        emojiSize={text.size ?? EMOJI_PT}
      />
      {!!suffix && <> {suffix}</>}
    </Text>
  );
}

/** Markers stand where the list's own words begin. */
function directionOfItem([first]: Block[] = []) {
  return first && "spans" in first ? directionOf(first.spans) : undefined;
}

function BlockView({
  block,
  suffix,
  follows,
  ...shared
}: Shared & {
  block: Block;
  suffix?: ReactNode;
  /** Something comes before it, from which a heading stands apart. */
  follows?: boolean;
}) {
  const { colors, textScale } = useTheme();
  const nested = (blocks: Block[], tone = shared.tone) => (
    <Column flex gap={0.5}>
      {blocks.map((inner, index) => (
        <BlockView key={index} block={inner} {...shared} tone={tone} />
      ))}
    </Column>
  );

  switch (block.kind) {
    case "paragraph":
      return <Line spans={block.spans} suffix={suffix} {...shared} />;
    case "heading":
      return (
        <Column pt={follows ? 2 : 0}>
          <Line
            variant="title"
            size={HEADING_SIZES_PT[block.level - 1] ?? SMALL_HEADING_PT}
            spans={block.spans}
            {...shared}
          />
        </Column>
      );
    case "code":
      return <CodeBlock language={block.language} code={block.text} />;
    case "quote":
      return (
        <Row align="stretch" gap={2}>
          <Column width={4} radius="full" fill={colors.outline} />
          {nested(block.blocks, shared.tone ?? "secondary")}
        </Row>
      );
    case "list":
      return (
        <Column role="list" gap={0.5} dir={directionOfItem(block.items[0])}>
          {block.items.map((item, index) => (
            <Row key={index} role="listitem" align="start" gap={1}>
              <Column minWidth={MARKER_PT * textScale} align="center">
                <Text tone="muted" selectable={false}>
                  {block.start === undefined ? "•" : `${block.start + index}.`}
                </Text>
              </Column>
              {nested(item)}
            </Row>
          ))}
        </Column>
      );
    case "rule":
      return (
        <Column py={2}>
          <Divider />
        </Column>
      );
  }
}

interface Props extends Audience {
  body: string;
  tone?: Tone;
  /** Text that follows the last words, such as the edited mark. */
  suffix?: ReactNode;
}

export function Markdown({ body, tone, suffix, ...audience }: Props) {
  const blocks = parseBody(body);
  const last = blocks.at(-1);
  const shared = { audience, tone };
  if (last?.kind === "paragraph" && blocks.length === 1) {
    return (
      <Line
        spans={last.spans}
        size={isOnlyEmoji(blocks) ? LARGE_EMOJI_PT : undefined}
        suffix={suffix}
        {...shared}
      />
    );
  }
  return (
    <Column gap={1.5}>
      {blocks.map((block, index) => (
        <BlockView
          key={index}
          block={block}
          suffix={block === last && suffix}
          follows={index > 0}
          {...shared}
        />
      ))}
      {last?.kind !== "paragraph" && suffix}
    </Column>
  );
}
