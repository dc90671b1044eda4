const CANDIDATE = /^a=(?:candidate|end-of-candidates)/;
const ROTATION = "urn:3gpp:video-orientation";
const NO_STREAM = /\bmsid:- /g;
const PRIVATE_CANDIDATE =
  /^a=candidate:(\S+ \d+ \S+ \d+) (?!127\.)[\d.]+ (\d+ typ host.*)$/gm;

/**
 * Without candidates the relay sends nothing to an address that a user wrote:
 * it only answers whoever reaches it. Without the rotation extension, a phone
 * turns its frames upright before encoding them. And only tracks of one stream
 * are kept in step with each other.
 */
export function tameOffer(sdp: string): string {
  return sdp
    .split(/\r?\n/)
    .filter((line) => !CANDIDATE.test(line) && !line.includes(ROTATION))
    .join("\r\n")
    .replace(NO_STREAM, "msid:live ");
}

/** Behind one-to-one NAT, each port can also be reached at the public address. */
export function withPublicIp(sdp: string, ip: string | undefined): string {
  return ip
    ? sdp.replace(PRIVATE_CANDIDATE, `$&\r\na=candidate:p$1 ${ip} $2`)
    : sdp;
}
