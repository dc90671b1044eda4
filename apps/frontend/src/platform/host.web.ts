import type { Services } from "../stores/services";

export const host: Services["host"] = {
  initial: location.origin,
  isFixed: true,
  allowsPlainHttp: false,
};
