import { useTranslation } from "../../i18n";
import { Button, Column, Row, Spinner, Text } from "../../ui";
import { CodeGrid } from "./CodeGrid";

interface Props {
  code: string;
  onMatch: () => unknown;
  onDiffer: () => unknown;
}

/** The step of linking that looks the same on both devices. */
export function CompareCode({ code, onMatch, onDiffer }: Props) {
  const { t } = useTranslation("keys");
  return (
    <>
      <Text align="center">{t("code.question")}</Text>
      <CodeGrid label={t("code.label")} groups={code.split(" ")} size={32} />
      <Column gap={2}>
        <Button label={t("code.match")} onPress={onMatch} />
        <Button
          look="bare"
          intent="danger"
          label={t("code.differ")}
          onPress={onDiffer}
        />
      </Column>
    </>
  );
}

export function Waiting({ text }: { text: string }) {
  return (
    <Row center gap={2} py={2} role="status">
      <Spinner label={text} />
      <Column shrink>
        <Text variant="small" tone="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
