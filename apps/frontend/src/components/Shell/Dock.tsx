import { router } from "expo-router";
import { observer } from "mobx-react";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Column, IconButton, Row, Tabs, useIsWide } from "../../ui";
import { DockCall } from "../Calls/mounts";
import { InboxButton } from "../Inbox/InboxButton";
import { destinationsOf } from "./destinations";
import { goTo } from "./goTo";
import { OwnRow } from "./OwnRow";
import { placeOf } from "./place";
import { useWhereabouts } from "./useWhereabouts";

const Destinations = observer(function Destinations({
  area,
}: {
  area: string;
}) {
  const { t } = useTranslation("shell");
  const destinations = destinationsOf(
    useProfile(),
    useWhereabouts().last.serverId,
  );
  const current = destinations.find(({ path }) => placeOf(path).area === area);
  return (
    <Tabs
      look="segmented"
      iconsOnly
      label={t("dock.destinations")}
      options={destinations.map((tab) => ({ ...tab, value: tab.path }))}
      value={current?.path ?? paths.home}
      onChange={goTo}
    />
  );
});

/** The user's own corner. On phones it is the tab bar too. */
export const Dock = observer(function Dock({ area }: { area: string }) {
  const { t } = useTranslation("shell");
  const wide = useIsWide();
  return (
    <Column p={wide ? 1 : 2} gap={1}>
      <DockCall />
      {!wide && (
        <Row gap={1}>
          <Column flex>
            <Destinations area={area} />
          </Column>
          <InboxButton />
        </Row>
      )}
      <Row>
        <OwnRow />
        {wide && <InboxButton />}
        <IconButton
          icon={GearSixIcon}
          label={t("settings.title")}
          onPress={() => router.navigate(paths.settings())}
        />
      </Row>
    </Column>
  );
});
