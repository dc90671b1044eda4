import { fileURLToPath } from "node:url";

/** One gzipped JSON file for each release: a host's backup, and the storage of one of its devices. */
export const SAMPLES = fileURLToPath(
  new URL("../../../../dev/samples/", import.meta.url),
);

export const DEVICE_STORES = ["storage", "secrets", "preferences"] as const;
