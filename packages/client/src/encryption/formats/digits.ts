const BYTES_PER_GROUP = 5;

/** Groups of digits for people to compare, from up to 30 bytes of a hash. */
export function digitGroups(
  digest: Uint8Array,
  groups: number,
  digits: number,
): string[] {
  return Array.from({ length: groups }, (_, group) => {
    const value = digest
      .subarray(group * BYTES_PER_GROUP, (group + 1) * BYTES_PER_GROUP)
      .reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 10 ** digits).padStart(digits, "0");
  });
}
