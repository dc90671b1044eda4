import { observer } from "mobx-react";

import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Header, useIsWide } from "../../ui";
import { DmList } from "../Dms/DmList";
import { GoLiveRow, LiveNow } from "../Live/LiveNow";
import { StudioRows } from "../Studio/mounts";
import { FirstServer } from "./FirstServer";

/** What stands above the direct messages. */
const Sections = observer(function Sections() {
  const { servers, link } = useProfile();
  // Wide screens have the centre for this.
  const wide = useIsWide();
  const isNew = servers.all.length === 0 && link.state !== "starting";
  return (
    <>
      {isNew && !wide && <FirstServer compact />}
      <GoLiveRow />
      <StudioRows />
      <LiveNow />
    </>
  );
});

/** The list panel outside servers. */
export function HomeList() {
  const { t } = useTranslation("shell");
  return (
    <>
      <Header title={t("home.title")} />
      <DmList header={<Sections />} />
    </>
  );
}
