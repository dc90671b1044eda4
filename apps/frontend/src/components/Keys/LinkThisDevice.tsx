import { observer } from "mobx-react";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Column,
  confirm,
  EmptyState,
  ListGroup,
  ListRow,
  openSheet,
} from "../../ui";
import { LinkOfferPage } from "./LinkOfferPage";
import { RecoverPage } from "./RecoverPage";

/** The one notice that an unlinked device shows in place of direct messages, with each way in. */
export const LinkThisDevice = observer(function LinkThisDevice() {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const hasDevice = keys.otherDeviceCount > 0;
  const hasKey = !!keys.recoveryKeyMadeAt;
  const hasWayBack = hasDevice || hasKey;

  async function startOver() {
    const agreed = await confirm({
      title: t("startOver.question"),
      message: t("startOver.warning"),
      confirmLabel: t("startOver.confirm"),
      danger: true,
    });
    if (agreed) await keys.startOver();
  }

  return (
    <Column gap={4}>
      <Column>
        <EmptyState
          icon={LockKeyIcon}
          title={t("locked.title")}
          description={t(hasWayBack ? "locked.hint" : "locked.noWayBack")}
        />
      </Column>
      <ListGroup>
        {hasDevice && (
          <ListRow
            icon={DevicesIcon}
            title={t("locked.byDevice")}
            description={t("locked.byDeviceHint")}
            onPress={() =>
              openSheet({
                title: t("locked.title"),
                content: (sheet) => <LinkOfferPage sheet={sheet} />,
              })
            }
          />
        )}
        {hasKey && (
          <ListRow
            icon={KeyIcon}
            title={t("locked.byKey")}
            description={t("locked.byKeyHint")}
            onPress={() =>
              openSheet({
                title: t("locked.byKey"),
                content: (sheet) => <RecoverPage sheet={sheet} />,
              })
            }
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          danger
          icon={ArrowCounterClockwiseIcon}
          title={t("startOver.action")}
          description={hasWayBack ? t("startOver.hint") : undefined}
          onPress={startOver}
        />
      </ListGroup>
    </Column>
  );
});
