import { Primitives } from "@bandstand/client/encryption";
import sodium from "libsodium-wrappers";

await sodium.ready;

/** The backend holds no private keys. It checks signatures, and opens what is reported. */
export const crypto = new Primitives(sodium);
