import type { Channel } from "@bandstand/protocol";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { IconButton } from "../../ui";
import { useShell } from "../Shell/useShell";

export function SearchButton(place: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("boards");
  const { openSide } = useShell();
  const open = async () => {
    const { SearchPanel } = await import("./SearchPanel");
    openSide(<SearchPanel {...place} />);
  };
  return (
    <IconButton
      icon={MagnifyingGlassIcon}
      label={t("search.title")}
      onPress={open}
    />
  );
}
