import { observer } from "mobx-react";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { formatBytes, useTranslation } from "../../i18n";
import { Card, ProgressBar, Row, Text } from "../../ui";

const NEARLY_FULL_SHARE = 0.9;

export const UsageCard = observer(function UsageCard() {
  const { t } = useTranslation("media");
  const { files, lifetime, link } = useProfile();
  const { storage, entitlements } = files;
  const { isOffline } = link;
  useEffect(() => {
    if (!isOffline) lifetime.inBackground(storage.load());
  }, [lifetime, storage, isOffline]);
  if (!storage.use) return null;

  const { usedBytes, quotaBytes } = storage.use;
  const share = usedBytes / quotaBytes;
  const used = t("storage.used", {
    used: formatBytes(usedBytes),
    quota: formatBytes(quotaBytes),
  });
  return (
    <Card gap={2}>
      <Text weight="semibold">{used}</Text>
      <ProgressBar
        label={used}
        value={share}
        height={8}
        intent={share > NEARLY_FULL_SHARE ? "danger" : "brand"}
      />
      <Row wrap justify="between" gap={2}>
        <Text variant="small" tone="secondary">
          {t("storage.left", { size: formatBytes(storage.freeBytes ?? 0) })}
        </Text>
        <Text variant="small" tone="muted">
          {t("storage.perFile", {
            size: formatBytes(entitlements.uploadBytes),
          })}
        </Text>
      </Row>
    </Card>
  );
});
