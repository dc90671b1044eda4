import type { Device } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { useProfile } from "../../contexts/profile";
import { formatRelative, useTranslation } from "../../i18n";
import {
  confirm,
  IconButton,
  ListRow,
  openMenu,
  type Anchor,
  type Glyph,
} from "../../ui";

export type Removal = "revoke" | "lost";

interface Props {
  device: Partial<Device>;
  onRemoved: (how: Removal) => unknown;
}

export const DeviceRow = observer(function DeviceRow({
  device,
  onRemoved,
}: Props) {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  const { current, keyId, sessionId, lastSeenAt } = device;
  const name = device.name ?? t("unnamedDevice");
  const canUnlink = !!keyId && keys.status === "linked";

  const removal = (how: Removal, icon: Glyph) => ({
    icon,
    danger: true,
    label: t(`devices.${how}`),
    onPress: async () => {
      const agreed = await confirm({
        title: t(`devices.${how}Question`, { name }),
        message: t(`devices.${how}Warning`),
        confirmLabel: t(`devices.${how}`),
        danger: true,
      });
      if (!agreed) return;
      await keys.removeDevice(device, { lost: how === "lost" });
      await onRemoved(how);
    },
  });
  const manage = (anchor?: Anchor) =>
    openMenu({
      anchor,
      title: name,
      groups: [
        [
          removal("revoke", SignOutIcon),
          canUnlink && removal("lost", WarningIcon),
        ],
      ],
    });

  const activity =
    sessionId && lastSeenAt
      ? t("devices.active", { when: formatRelative(lastSeenAt) })
      : t("devices.signedOut");
  return (
    <ListRow
      icon={DevicesIcon}
      title={name}
      description={current ? t("devices.current") : activity}
      actions={
        !current &&
        (canUnlink || !!sessionId) && (
          <IconButton
            icon={DotsThreeIcon}
            label={t("devices.manage", { name })}
            onPress={manage}
          />
        )
      }
    />
  );
});
