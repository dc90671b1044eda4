/** Nothing hovers on a phone, where the spoken label names the control. */
export function Tooltip(_props: { text: string; beside?: boolean }) {
  return null;
}
