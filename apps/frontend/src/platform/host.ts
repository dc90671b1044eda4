import type { Services } from "../stores/services";

export const host: Services["host"] = {
  // Whoever builds the app may name the host that it offers first.
  initial: process.env.EXPO_PUBLIC_HOST,
  isFixed: false,
  allowsPlainHttp: false,
};
