import { t } from "../../i18n";
import { Column, Row } from "../base/Box";
import { Text } from "../base/Text";
import { Button } from "../controls/Button";
import { openSheet } from "./sheets";

const DIALOG_WIDTH_PT = 400;

interface Question {
  title: string;
  message?: string;
  /** A verb, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Resolves to false however the dialog is dismissed. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t("cancel"),
  danger,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    openSheet({
      label: title,
      centered: true,
      width: DIALOG_WIDTH_PT,
      onClose: () => resolve(false),
      padded: false,
      content: () => (
        <Column gap={2} px={4} pt={5} pb={2}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {!!message && <Text tone="secondary">{message}</Text>}
        </Column>
      ),
      // However long the question, its answers stay in view.
      footer: (sheet) => (
        <Row wrap gap={2} pb={1}>
          <Button
            grow
            look="tinted"
            intent="neutral"
            label={cancelLabel}
            onPress={sheet.close}
          />
          <Button
            grow
            intent={danger ? "danger" : "brand"}
            label={confirmLabel}
            onPress={() => {
              resolve(true);
              sheet.close();
            }}
          />
        </Row>
      ),
    });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t("unsaved.question"),
    message: t("unsaved.warning"),
    confirmLabel: t("unsaved.discard"),
    cancelLabel: t("unsaved.keep"),
    danger: true,
  });
}
