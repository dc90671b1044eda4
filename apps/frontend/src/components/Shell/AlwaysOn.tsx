import { useQuickSwitcher } from "../QuickSwitcher/useQuickSwitcher";
import { OfflineBanner, UpdateBanner } from "./Banners";

/** Mounted above the panels for as long as a profile is active. */
export function AlwaysOn() {
  useQuickSwitcher();
  return (
    <>
      <OfflineBanner />
      <UpdateBanner />
    </>
  );
}
