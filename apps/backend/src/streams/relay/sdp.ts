const CANDIDATE = /^a=(?:candidate|end-of-candidates)/;
const ROTATION = "urn:3gpp:video-orientation";
const PRIVATE_CANDIDATE =
  /^a=candidate:(\S+ \d+ \S+ \d+) (?!127\.)[\d.]+ (\d+ typ host.*)$/gm;

/**
 * Without candidates the relay sends nothing to an address that a user wrote:
 * it only answers whoever reaches it. Without the rotation extension, a phone
 * turns its frames upright before encoding them.
 */
export function tameOffer(sdp: string): string {
  return sdp
    .split(/\r?\n/)
    .filter((line) => !CANDIDATE.test(line) && !line.includes(ROTATION))
    .join("\r\n");
}

/** Behind one-to-one NAT, each port can also be reached at the public address. */
export function withPublicIp(sdp: string, ip: string | undefined): string {
  return ip
    ? sdp.replace(PRIVATE_CANDIDATE, `$&\r\na=candidate:p$1 ${ip} $2`)
    : sdp;
}
