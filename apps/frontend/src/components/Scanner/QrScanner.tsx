import { useQuery } from "@tanstack/react-query";
import { Camera, CameraView } from "expo-camera";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { useRef, useState } from "react";
import { Linking, Platform } from "react-native";
import { useLatest } from "../../hooks/useLatest";
import { describeError, useTranslation } from "../../i18n";
import { prepareQrReader } from "../../platform/qrReader";
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  feel,
  Notice,
  Spinner,
  Text,
  useTheme,
} from "../../ui";

const VIEWFINDER_PT = 280;

async function mayScan(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await prepareQrReader();
  return granted;
}

interface Props {
  /** Gets each different code once. If it throws, the reason is shown and scanning goes on. */
  onScan: (text: string) => unknown;
}

/** A viewfinder for QR codes, which asks for the camera when it appears. */
export function QrScanner({ onScan }: Props) {
  const { t } = useTranslation(["keys", "common"]);
  const { colors } = useTheme();
  const access = useQuery({
    queryKey: ["camera"],
    queryFn: mayScan,
    gcTime: 0,
  });
  const [isBroken, setBroken] = useState(false);
  const [problem, setProblem] = useState<string>();
  const lastText = useRef<string>(undefined);
  const latest = useLatest(onScan);

  async function take(text: string) {
    if (text === lastText.current) return;
    lastText.current = text;
    feel("tick");
    setProblem(undefined);
    try {
      await latest.current(text);
    } catch (error) {
      setProblem(describeError(error));
    }
  }

  function retry() {
    lastText.current = undefined;
    setProblem(undefined);
    setBroken(false);
    return access.refetch();
  }

  if (access.error) {
    return <ErrorState compact error={access.error} onRetry={retry} />;
  }
  if (access.data === false || isBroken) {
    const hasSettings = Platform.OS !== "web";
    const deniedHint = hasSettings ? "deniedHint" : "deniedHintBrowser";
    return (
      <EmptyState
        compact
        icon={CameraSlashIcon}
        title={t(isBroken ? "scanner.broken" : "scanner.denied")}
        description={t(`scanner.${isBroken ? "brokenHint" : deniedHint}`)}
      >
        {hasSettings && !isBroken && (
          <Button
            label={t("scanner.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        )}
        <Button look="tinted" label={t("common:retry")} onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <Column gap={3}>
      <Column
        accessible
        role="img"
        aria-label={t("scanner.label")}
        center
        clip
        self="center"
        radius="xl"
        fill={colors.media}
        width={VIEWFINDER_PT}
        height={VIEWFINDER_PT}
      >
        {access.data ? (
          <CameraView
            style={{ width: VIEWFINDER_PT, height: VIEWFINDER_PT }}
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={({ data }) => void take(data)}
            onMountError={() => setBroken(true)}
          />
        ) : (
          <Spinner color={colors.onMedia} />
        )}
      </Column>
      {problem ? (
        <Notice
          intent="danger"
          text={problem}
          action={{ label: t("common:retry"), onPress: retry }}
        />
      ) : (
        <Text variant="small" tone="muted" align="center">
          {t("scanner.aim")}
        </Text>
      )}
    </Column>
  );
}
