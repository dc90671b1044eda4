import { observer } from "mobx-react";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { useState, type ReactNode } from "react";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { Notice } from "../../ui";

/** Whether other people may be looking at this screen. Call it inside an observer. */
export function useIsWatched(): boolean {
  return useDevice().profiles.some(
    ({ live, calls }) => live.isStreaming || calls.session?.media.shown.screen,
  );
}

function Veil({ children }: { children: ReactNode }) {
  const { t } = useTranslation("live");
  const [isLifted, setLifted] = useState(false);
  if (isLifted) return children;
  return (
    <Notice
      intent="neutral"
      icon={EyeSlashIcon}
      text={t("discreet.notice")}
      action={{ label: t("discreet.show"), onPress: () => setLifted(true) }}
    />
  );
}

/** Hides a code, a key or private words while the user is live or sharing their screen. */
export const Discreet = observer(function Discreet({
  children,
}: {
  children: ReactNode;
}) {
  return useIsWatched() ? <Veil>{children}</Veil> : <>{children}</>;
});
