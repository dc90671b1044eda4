import type { Candidate } from "@bandstand/protocol";

/** Android's before version 11, and iOS's Personal Hotspot. */
const TETHER_SUBNETS = ["192.168.42", "172.20.10"];
/** What libwebrtc charges for an interface that the system does not describe. Wi-Fi costs 10. */
const UNKNOWN_NETWORK_COST = 50;
const HOST_CANDIDATE = / udp \d+ (\d+(?:\.\d+){3}) \d+ typ host/i;

/** One way to keep media on the cable. */
export interface Pin {
  /** The desktop's address on it. No other is tried. */
  address: string;
  /** Also tells the desktop ours. It is less sure to hold, but gets through a firewall there. */
  isMutual: boolean;
}

const subnetOf = (address: string): string =>
  address.slice(0, address.lastIndexOf("."));

function addressOf({ candidate }: Candidate): string | undefined {
  const address = HOST_CANDIDATE.exec(candidate)?.[1];
  return address?.startsWith("127.") ? undefined : address;
}

export function addressesOf(candidates: Candidate[]): string[] {
  return [...new Set(candidates.flatMap((each) => addressOf(each) ?? []))];
}

/**
 * The desktop's address on the phone's tether, if it is clear which that is.
 * Newer Androids pick the subnet at random, but leave its interface undescribed.
 */
export function findCable(
  phone: Candidate[],
  desktop: Candidate[],
): string | undefined {
  const sharedWith = (own: Candidate[]) => {
    const subnets = addressesOf(own).map(subnetOf);
    return addressesOf(desktop).filter((at) => subnets.includes(subnetOf(at)));
  };
  const known = sharedWith(phone).find((address) =>
    TETHER_SUBNETS.includes(subnetOf(address)),
  );
  const undescribed = sharedWith(
    phone.filter(({ candidate }) => {
      const cost = /network-cost (\d+)/.exec(candidate)?.[1];
      return Number(cost) === UNKNOWN_NETWORK_COST;
    }),
  );
  return known ?? (undescribed.length === 1 ? undescribed[0] : undefined);
}

export function mayTry(pin: Pin | undefined, theirs: Candidate): boolean {
  return !pin || addressOf(theirs) === pin.address;
}

export function mayTell(pin: Pin | undefined, ours: Candidate): boolean {
  if (!pin) return true;
  const address = addressOf(ours) ?? "";
  return pin.isMutual && subnetOf(address) === subnetOf(pin.address);
}

/** Candidates inside a description would get round the pin. */
export function withoutCandidates(sdp: string): string {
  return sdp.replace(/^a=(?:candidate:|end-of-candidates).*\r?\n/gm, "");
}
