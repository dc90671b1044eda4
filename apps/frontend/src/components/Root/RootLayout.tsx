import { Slot } from "expo-router";
import { hide } from "expo-splash-screen";
import { reaction } from "mobx";
import { observer } from "mobx-react";
import { useEffect, useState } from "react";
import { useDevice } from "../../contexts/device";
import { setLanguage } from "../../i18n";
import { closeOverlays, KitProvider } from "../../ui";
import { ProfileScope } from "./ProfileScope";

/** Holds the splash screen until the stored profiles, look and language are in place. */
export const RootLayout = observer(function RootLayout() {
  const device = useDevice();
  const { active, isRestored } = device;
  const { theme, textScale, locale } = device.appearance;
  const [hasWords, setHasWords] = useState(false);

  useEffect(() => {
    if (!isRestored) return;
    setLanguage(locale ?? null)
      .catch(device.services.reportError)
      .finally(() => {
        setHasWords(true);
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
      {hasWords && (
        <ProfileScope key={active?.id} profile={active}>
          <Slot />
        </ProfileScope>
      )}
    </KitProvider>
  );
});
