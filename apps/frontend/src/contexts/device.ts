import { createContext, use } from "react";
import type { Device } from "../stores/Device";

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice needs the app's root above it");
  return device;
}
