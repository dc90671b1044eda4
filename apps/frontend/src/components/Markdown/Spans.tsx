import { observer } from "mobx-react";
import { useState, type ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Text, useTheme, withAlpha } from "../../ui";
import { Emoji } from "../Emoji/Emoji";
import { profileOpener } from "../Message/AuthorButton";
import { Highlighted } from "../Search/Highlighted";
import { LinkSpan } from "./LinkSpan";
import { findMentioned, type Audience } from "./mentions";
import type { Emphasis, Span } from "./parse";
import { isolate, plainTextOf } from "./reading";

const PILL = { borderRadius: 4, paddingHorizontal: 3 };
const PILL_ALPHA = 0.15;
const COVER_ALPHA = 0.28;

interface Props {
  spans: Span[];
  audience: Audience;
  emojiSize: number;
}

function emphasised(
  { text, bold, italic, strike }: Emphasis & { text: string },
  key?: number,
): ReactNode {
  const words = <Highlighted key={key} text={text} />;
  if (!bold && !italic && !strike) return words;
  return (
    <Text
      key={key}
      weight={bold ? "bold" : undefined}
      italic={italic}
      strike={strike}
    >
      {words}
    </Text>
  );
}

const Mention = observer(function Mention({
  span,
  audience,
}: {
  span: Extract<Span, { kind: "mention" }>;
  audience: Audience;
}) {
  const { intents, readable } = useTheme();
  const mentioned = findMentioned(useProfile(), audience, span.handle);
  if (!mentioned) return emphasised(span);
  const { name, color = "", userId } = mentioned;
  const hue = color || intents.brand.fill;
  return (
    <Text
      weight="medium"
      color={readable(hue)}
      onPress={userId ? profileOpener(userId, audience.serverId) : undefined}
      style={[PILL, { backgroundColor: withAlpha(hue, PILL_ALPHA) }]}
    >
      {isolate(`@${name}`)}
    </Text>
  );
});

function Spoiler(props: Props) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const [isRevealed, setRevealed] = useState(false);
  if (isRevealed) {
    return (
      <Text style={[PILL, { backgroundColor: colors.field }]}>
        <Spans {...props} />
      </Text>
    );
  }

  // Blanks of about the same width: transparent text could be selected, or show its emoji.
  const blanks = plainTextOf([{ kind: "paragraph", spans: props.spans }], {
    spoiler: "",
    nameOf: () => undefined,
  }).replace(/\S/gu, "\u2007");
  return (
    <Text
      role="button"
      aria-label={t("markdown.revealSpoiler")}
      onPress={() => setRevealed(true)}
      style={[PILL, { backgroundColor: withAlpha(colors.text, COVER_ALPHA) }]}
    >
      {blanks}
    </Text>
  );
}

/** The inside of one paragraph. It must be drawn within a Text. */
export function Spans({ spans, ...shared }: Props): ReactNode {
  const { colors } = useTheme();
  return spans.map((span, index): ReactNode => {
    switch (span.kind) {
      case "text":
        return emphasised(span, index);
      case "code":
        return (
          <Text
            key={index}
            variant="code"
            size={14}
            strike={span.strike}
            style={[PILL, { backgroundColor: colors.selected }]}
          >
            <Highlighted text={span.text} />
          </Text>
        );
      case "mention":
        return <Mention key={index} span={span} audience={shared.audience} />;
      case "emoji":
        return <Emoji key={index} emoji={span.text} size={shared.emojiSize} />;
      case "link":
        return (
          <LinkSpan key={index} url={span.url} isMasked={span.isMasked}>
            <Spans spans={span.spans} {...shared} />
          </LinkSpan>
        );
      case "spoiler":
        return <Spoiler key={index} spans={span.spans} {...shared} />;
    }
  });
}
