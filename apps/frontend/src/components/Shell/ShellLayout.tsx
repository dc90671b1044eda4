import { Slot } from "expo-router";
import { observer } from "mobx-react";
import { SafeAreaView } from "react-native-safe-area-context";
import { useProfile } from "../../contexts/profile";
import { paths } from "../../paths";
import { Column, useTheme } from "../../ui";
import { HomeList } from "../Home/HomeList";
import { AlwaysOn } from "./AlwaysOn";
import { ColumnFrame } from "./ColumnFrame";
import { titleOfArea } from "./destinations";
import { Dock } from "./Dock";
import { DocumentTitle } from "./DocumentTitle";
import { useIconBadge } from "./installedApp";
import { Pane } from "./Pane";
import { Rail } from "./Rail";
import { ServerCentre, ServerList, ServerSide } from "./ServerPanels";
import { SwipeFrame } from "./SwipeFrame";
import { usePanels } from "./usePanels";
import { useScene, type Scene } from "./useScene";
import { ShellContext } from "./useShell";
import { waitingFor } from "./waiting";

const SceneTitle = observer(function SceneTitle({
  place,
  server,
  channel,
}: Scene) {
  const { direct, mentions } = waitingFor(useProfile());
  useIconBadge(direct + mentions);
  const channelName =
    channel?.type === "text" ? `#${channel.name}` : channel?.name;
  const parts = server
    ? [channelName, server.info.name]
    : [titleOfArea(place.area)];
  return <DocumentTitle parts={parts} count={direct + mentions} />;
});

/** One set of panels, in the frame that suits the width. */
export const ShellLayout = observer(function ShellLayout() {
  const { colors, wide } = useTheme();
  const scene = useScene();
  const { place, channel, isInFront } = scene;
  const { shell, panel, guest, isSideOpen, slideTo } = usePanels(scene);

  const panels = {
    rail: (
      <Rail
        serverId={place.serverId}
        isDiscover={place.path === paths.discover}
      />
    ),
    dock: <Dock area={place.area} />,
    list: place.serverId ? <ServerList {...scene} /> : <HomeList />,
    centre: (
      <Column flex role="main">
        {!!place.serverId && <ServerCentre {...scene} />}
        <Slot />
      </Column>
    ),
    side: (
      <Column flex role="complementary">
        {guest ?? <ServerSide {...scene} />}
      </Column>
    ),
  };
  const sideKind = shell.areMembersVisible ? "members" : "side";
  const lastWithoutSide = place.area ? "centre" : "list";
  const ground = wide || panel === "list" ? colors.page : colors.surface;

  return (
    <ShellContext value={shell}>
      <SceneTitle {...scene} />
      <Pane isActive={isInFront}>
        <SafeAreaView
          edges={["top", "left", "right"]}
          style={{ flex: 1, backgroundColor: ground }}
        >
          <AlwaysOn serverId={place.serverId} />
          {wide ? (
            <ColumnFrame
              {...panels}
              sideKind={isSideOpen ? sideKind : undefined}
            />
          ) : (
            <SwipeFrame
              {...panels}
              panel={panel}
              last={channel || guest ? "side" : lastWithoutSide}
              onSlide={slideTo}
            />
          )}
        </SafeAreaView>
      </Pane>
    </ShellContext>
  );
});
