/** A browser brings its own picker. */
export function BroadcastPicker() {
  return null;
}
