import { skipToken, useQuery } from "@tanstack/react-query";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useTranslation } from "../../i18n";
import { Column, IconButton, Row, Text } from "../../ui";
import { colour } from "./colour";
import { copyText } from "./copyText";
import { grammarFor } from "./grammars";
import { Sideways } from "./Sideways";

const WIDEST_PT = 720;
const FROM_LEFT = { textAlign: "left", writingDirection: "ltr" } as const;

/** Plain until its colours have loaded, which changes nothing of its size. */
export function CodeBlock({
  language,
  code,
}: {
  language: string;
  code: string;
}) {
  const { t } = useTranslation("chat");
  const grammar = grammarFor(language);
  const { data: pieces } = useQuery({
    queryKey: ["highlight", language, code],
    queryFn: grammar ? () => colour(code, grammar) : skipToken,
    staleTime: "static",
  });

  return (
    <Column level="page" radius="md" bordered clip maxWidth={WIDEST_PT}>
      <Row ps={3} style={{ marginBottom: -6, zIndex: 1 }}>
        <Text flex variant="caption" weight="medium" tone="muted">
          {language || t("markdown.code")}
        </Text>
        <IconButton
          size="sm"
          icon={CopyIcon}
          label={t("markdown.copyCode")}
          onPress={() => copyText(code)}
        />
      </Row>
      <Sideways>
        <Column px={3} pb={3}>
          <Text variant="code" style={FROM_LEFT}>
            {pieces?.map(({ text, tone }, index) =>
              tone ? (
                <Text key={index} tone={tone}>
                  {text}
                </Text>
              ) : (
                text
              ),
            ) ?? code}
          </Text>
        </Column>
      </Sideways>
    </Column>
  );
}
