/** The quick switcher is opened from a keyboard, so only PC has it. */
export function useQuickSwitcher(_openServerId: string | undefined): void {
  // See the web twin.
}
