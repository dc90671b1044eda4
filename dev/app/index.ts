import "@expo/metro-runtime";
import { deviceServices, startApp, type Services } from "@bandstand/frontend";
import Constants from "expo-constants";
import { unlockDemoDms } from "./unlockDemoDms";

/** A phone finds the dev backend on the machine that served it this bundle. */
function hostOnLan(): string {
  const [machine = "localhost"] =
    Constants.expoConfig?.hostUri?.split(":") ?? [];
  return `http://${machine}:${String(process.env.EXPO_PUBLIC_DEV_PORT)}`;
}

const services: Services = {
  ...deviceServices,
  host: {
    ...deviceServices.host,
    initial: deviceServices.host.initial ?? hostOnLan(),
    allowsPlainHttp: true,
  },
};

const routes = require.context("../../apps/frontend/src/app");
unlockDemoDms(startApp(routes, services));
