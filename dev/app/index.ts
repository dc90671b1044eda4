import "@expo/metro-runtime";
import {
  deviceServices,
  startApp,
  toast,
  type Services,
} from "@bandstand/frontend";
import Constants from "expo-constants";
import { FakePushGateway } from "./FakePushGateway";
import { unlockDemoDms } from "./unlockDemoDms";

/** A phone finds the dev backend on the machine that served it this bundle. */
function hostOnLan(): string {
  const [machine = "localhost"] =
    Constants.expoConfig?.hostUri?.split(":") ?? [];
  return `http://${machine}:${String(process.env.EXPO_PUBLIC_DEV_PORT)}`;
}

const services: Services = {
  ...deviceServices,
  push: new FakePushGateway(({ title, body }, onPress) =>
    toast.info(`${title}: ${body}`, { onPress }),
  ),
  host: {
    ...deviceServices.host,
    initial: deviceServices.host.initial ?? hostOnLan(),
    allowsPlainHttp: true,
  },
};

const routes = require.context("../../apps/frontend/src/app");
unlockDemoDms(startApp(routes, services));
