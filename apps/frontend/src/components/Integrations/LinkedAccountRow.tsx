import type { LinkedAccount } from "@bandstand/protocol";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Column,
  confirm,
  IconButton,
  ListRow,
  Notice,
  type Glyph,
} from "../../ui";

interface Props {
  account: LinkedAccount;
  icon: Glyph;
  description: string;
  /** What disconnecting takes away, for the question before it. */
  consequence: string;
  onReconnect: () => unknown;
  onPress?: () => unknown;
}

export function LinkedAccountRow({
  account: { id, name, status },
  consequence,
  onReconnect,
  ...row
}: Props) {
  const { t } = useTranslation("live");
  const { api } = useProfile();

  async function disconnect(): Promise<void> {
    const isSure = await confirm({
      title: t("integrations.askToDisconnect", { name }),
      message: consequence,
      confirmLabel: t("integrations.disconnect"),
      danger: true,
    });
    if (isSure) await api.removeLinkedAccount({ accountId: id });
  }

  return (
    <Column>
      <ListRow
        {...row}
        title={name}
        actions={
          <IconButton
            icon={LinkBreakIcon}
            weight="bold"
            label={t("integrations.disconnectNamed", { name })}
            onPress={disconnect}
          />
        }
      />
      {status === "expired" && (
        <Column px={3} pb={3}>
          <Notice
            intent="warning"
            text={t("integrations.expired")}
            action={{ label: t("reconnect"), onPress: () => onReconnect() }}
          />
        </Column>
      )}
    </Column>
  );
}
