import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { when } from "mobx";
import type { ComponentProps } from "react";
import { prefetchSignedInScreens } from "./components/Root/signedInRoute";
import { DeviceContext } from "./contexts/device";
// For its effect: `useTranslation` finds the instance that this sets up.
import "./i18n/i18n";
import { Device } from "./stores/Device";
import type { Services } from "./stores/services";

/** Runs the app on the routes and services that an entry point hands in. */
export function startApp(
  routes: ComponentProps<typeof ExpoRoot>["context"],
  services: Services,
): Device {
  preventAutoHideAsync().catch(services.reportError);
  const device = new Device(services);
  when(
    () => device.profiles.length > 0,
    () => void prefetchSignedInScreens(),
  );
  device.start().catch(services.reportError);

  registerRootComponent(() => (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  ));
  return device;
}
