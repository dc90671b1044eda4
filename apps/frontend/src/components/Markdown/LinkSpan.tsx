import { observer } from "mobx-react";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { attempt, confirm, Text } from "../../ui";
import { useIsWatched } from "../Live/Discreet";
import { goTo } from "../Shell/goTo";

interface Props {
  /** The parser lets only http, https and mailto through. */
  url: string;
  /** Its words are not its address. */
  isMasked: boolean;
  children: ReactNode;
}

const SCREEN_PATH = /^\/(?!api\/|\/)/;

async function follow(url: string, isMasked: boolean, host: string) {
  const path = url.startsWith(host) ? url.slice(host.length) : "";
  if (SCREEN_PATH.test(path)) {
    goTo(path);
    return;
  }
  const isWanted =
    !isMasked ||
    (await confirm({
      title: t("chat:markdown.leaveTitle"),
      message: url,
      confirmLabel: t("chat:markdown.openLink"),
    }));
  if (isWanted) await Linking.openURL(url);
}

export const LinkSpan = observer(function LinkSpan({
  url,
  isMasked,
  children,
}: Props) {
  const { host } = useProfile();
  if (useIsWatched() && url.includes("/invite/"))
    return (
      <Text italic tone="muted">
        {t("live:discreet.invite")}
      </Text>
    );
  return (
    <Text
      role="link"
      tone="info"
      underline
      href={url}
      onPress={(event) => {
        event.preventDefault();
        void attempt(() => follow(url, isMasked, host));
      }}
    >
      {children}
    </Text>
  );
});
