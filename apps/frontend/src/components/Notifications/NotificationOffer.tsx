import { observer } from "mobx-react";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { Button, Icon, IconButton, Row, Text } from "../../ui";

/** Asks once, after the first thing that would have notified. */
export const NotificationOffer = observer(function NotificationOffer() {
  const { t } = useTranslation("account");
  const { notifications } = useDevice();
  if (!notifications.isWorthOffering) return null;
  return (
    <Row role="status" tint="info" ps={4} pe={1}>
      <Row flex gap={2.5} py={2}>
        <Icon glyph={BellIcon} size={16} tone="info" />
        <Text flex variant="small">
          {t("notifications.offer")}
        </Text>
      </Row>
      <Button
        size="sm"
        look="bare"
        intent="info"
        label={t("notifications.turnOn")}
        onPress={() => notifications.askPermission()}
      />
      <IconButton
        size="sm"
        icon={XIcon}
        label={t("notifications.notNow")}
        onPress={() => notifications.choose({ wasOffered: true })}
      />
    </Row>
  );
});
