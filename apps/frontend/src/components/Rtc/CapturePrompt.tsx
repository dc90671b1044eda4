import { isRefusal } from "@bandstand/protocol";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useDevice } from "../../contexts/device";
import { describeError, useTranslation } from "../../i18n";
import {
  Button,
  Column,
  IconButton,
  Notice,
  openSheet,
  Row,
  Text,
} from "../../ui";

const BROWSER_STEPS = ["open", "allow", "system"] as const;

interface Props {
  /** What opening a camera, microphone or screen threw. */
  error: unknown;
  /** What follows from it here, such as "You're still in the call." */
  outcome: string;
  onRetry: () => unknown;
  /** Where one can carry on without it. */
  onDismiss?: () => void;
}

function BrowserSteps() {
  const { t } = useTranslation("calls");
  return (
    <Column gap={3} role="list">
      {BROWSER_STEPS.map((step, index) => (
        <Row key={step} gap={3} align="start" role="listitem">
          <Text weight="bold" tone="brand">
            {index + 1}
          </Text>
          <Text flex>{t(`capture.steps.${step}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** Says why a capture failed. A denial leads to settings; anything else can be tried again. */
export function CapturePrompt({ error, outcome, onRetry, onDismiss }: Props) {
  const { t } = useTranslation(["calls", "common"]);
  const { rtc } = useDevice().services;
  const isDenied = isRefusal(
    error,
    "camera_not_allowed",
    "microphone_not_allowed",
    "screen_not_allowed",
  );
  const showSteps = () =>
    openSheet({
      title: t("capture.inBrowser"),
      content: (sheet) => (
        <>
          <BrowserSteps />
          <Button
            label={t("common:retry")}
            onPress={() => {
              sheet.close();
              return onRetry();
            }}
          />
        </>
      ),
    });

  return (
    <Row level="surface" radius="lg" align="start">
      <Column flex>
        <Notice
          intent="warning"
          title={describeError(error)}
          text={outcome}
          action={
            isDenied
              ? {
                  label: t("capture.openSettings"),
                  onPress: rtc.openSettings ?? showSteps,
                }
              : { label: t("common:retry"), onPress: () => onRetry() }
          }
        />
      </Column>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          size="sm"
          label={t("common:close")}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}
