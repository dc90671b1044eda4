import { Slot } from "expo-router";
import { hide } from "expo-splash-screen";
import { reaction } from "mobx";
import { observer } from "mobx-react";
import { useEffect, useState } from "react";
import { useDevice } from "../../contexts/device";
import { setLanguage } from "../../i18n";
import { closeOverlays, KitProvider } from "../../ui";
import { ProfileScope } from "./ProfileScope";
import { prefetchSignedInScreens } from "./signedInRoute";

/** Holds the splash screen until the stored profiles, their screens, the look and the language are in place. */
export const RootLayout = observer(function RootLayout() {
  const device = useDevice();
  const { active, isRestored } = device;
  const { theme, textScale, locale } = device.appearance;
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isRestored) return;
    const screens = device.active && prefetchSignedInScreens();
    Promise.all([setLanguage(locale ?? null), screens])
      .catch(device.services.reportError)
      .finally(() => {
        setReady(true);
        hide();
      });
  }, [device, isRestored, locale]);

  // Before the next render, so that no sheet is drawn with another profile's data.
  useEffect(
    () =>
      reaction(
        () => device.active,
        () => closeOverlays(),
      ),
    [device],
  );

  return (
    <KitProvider themeId={theme} textScale={textScale}>
      {isReady && (
        <ProfileScope key={active?.id} profile={active}>
          <Slot />
        </ProfileScope>
      )}
    </KitProvider>
  );
});
