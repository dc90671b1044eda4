import type { DesktopLink } from "@bandstand/protocol";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { t } from "../../i18n";
import {
  confirm,
  Dot,
  Icon,
  IconButton,
  ListRow,
  type Intent,
  type ListRowProps,
} from "../../ui";

const STATE_INTENTS: Record<DesktopLink["state"], Intent> = {
  unpaired: "neutral",
  paired: "neutral",
  connected: "success",
  lost: "danger",
};

export const nameOf = ({ deviceName }: DesktopLink): string =>
  deviceName || t("studio:link.unnamed");

interface Props extends Partial<ListRowProps> {
  link: DesktopLink;
  onUnpair: () => Promise<void>;
}

/** The device at the other end of a link. */
export function LinkRow({ link, onUnpair, ...rest }: Props) {
  const name = nameOf(link);
  const askToUnpair = async () => {
    const isSure = await confirm({
      title: t("studio:link.unpairQuestion", { name }),
      message: t("studio:link.unpairWarning"),
      confirmLabel: t("studio:link.unpair"),
      danger: true,
    });
    if (isSure) await onUnpair();
  };
  return (
    <ListRow
      title={name}
      description={t(`studio:link.state.${link.state}`)}
      leading={<Dot intent={STATE_INTENTS[link.state]} size={10} />}
      // A fill would stop short of the button.
      fill={undefined}
      trailing={rest.selected && <Icon glyph={CheckIcon} tone="brand" />}
      actions={
        <IconButton
          icon={LinkBreakIcon}
          weight="bold"
          label={t("studio:link.unpairNamed", { name })}
          onPress={askToUnpair}
        />
      }
      {...rest}
    />
  );
}
