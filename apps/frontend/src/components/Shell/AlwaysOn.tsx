import { memo } from "react";
import { OtherAccountBanners } from "../Account/OtherAccountBanners";
import { CallLayer } from "../Calls/mounts";
import { LiveBanner } from "../Live/LiveBanner";
import { NotificationOffer } from "../Notifications/NotificationOffer";
import { useQuickSwitcher } from "../QuickSwitcher/useQuickSwitcher";
import { StudioBanner } from "../Studio/mounts";
import { ExpiredToolBanner } from "../Work/mounts";
import { Afterwards } from "./Afterwards";
import { OfflineBanner, UpdateBanner } from "./Banners";
import { RollbackBanner } from "./RollbackBanner";

/** Mounted above the panels for as long as a profile is active. */
export const AlwaysOn = memo(function AlwaysOn({
  serverId,
}: {
  serverId?: string;
}) {
  useQuickSwitcher(serverId);
  return (
    <>
      <OfflineBanner />
      <UpdateBanner />
      <StudioBanner />
      <Afterwards>
        <ExpiredToolBanner />
      </Afterwards>
      <NotificationOffer />
      <OtherAccountBanners />
      <LiveBanner />
      <RollbackBanner />
      <CallLayer />
    </>
  );
});
