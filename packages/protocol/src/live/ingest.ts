import { z } from "zod";
import { orElse } from "../errors";
import { line } from "../text";

const ADDRESS =
  /^(?<scheme>rtmps?):\/\/(?<host>[\w.-]+|\[[\da-f:.]+\])(?::(?<port>\d{1,5}))?(?:\/(?<path>[!-~]*))?$/i;
const PATH_WITH_KEY = /^(?<app>[^?]+)\/(?<key>[^/?].*)$/;
const PORTS = { plain: 1935, secure: 443, highest: 65_535 };
const MAX_LENGTH = 1000;

/** Where a stream is sent. Treat `app` as no less secret than `key`: people paste keys into it. */
export interface Ingest {
  isSecure: boolean;
  host: string;
  port: number;
  app: string;
  key: string;
}

/** Platforms hand out the key by itself or as the end of the address, and either will do. */
export function parseIngest(address: string, key = ""): Ingest | undefined {
  const { scheme, host, ...parts } = ADDRESS.exec(address)?.groups ?? {};
  if (!scheme || !host) return undefined;
  const isSecure = scheme.toLowerCase() === "rtmps";
  const port = Number(parts.port ?? (isSecure ? PORTS.secure : PORTS.plain));
  if (port < 1 || port > PORTS.highest) return undefined;

  const path = (parts.path ?? "").replace(/\/$/, "");
  const inPath = PATH_WITH_KEY.exec(path)?.groups;
  const endsInKey = key === "" || inPath?.key === key;
  return { isSecure, host, port, app: path, key, ...(endsInKey && inPath) };
}

const pasted = z.string().trim().max(MAX_LENGTH, { abort: true });

export const ingestForm = z
  .object({
    name: line({ min: 1, max: 40 }, "ingest_name_length"),
    address: pasted.refine(
      (address) => parseIngest(address),
      orElse("ingest_address_invalid"),
    ),
    key: pasted.regex(/^[!-~]*$/, orElse("stream_key_invalid")),
    watchUrl: pasted.regex(
      /^(?:https?:\/\/[\w.:-]+(?:[/?#]\S*)?)?$/i,
      orElse("watch_link_invalid"),
    ),
  })
  .superRefine(({ name, address, key, watchUrl }, context) => {
    const ingest = parseIngest(address, key);
    if (!ingest) return;
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    if (!ingest.key) fault("key", "stream_key_missing");
    else if (name === ingest.key) fault("name", "stream_key_exposed");
    else if (watchUrl.includes(ingest.key))
      fault("watchUrl", "stream_key_exposed");
  });
