import { router } from "expo-router";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { paths } from "../../paths";
import { useIsWide } from "../../ui";
import { onGoTo } from "./goTo";
import { panelOf, placeOf, type PanelName, type Place } from "./place";
import type { Scene } from "./useScene";
import type { Shell } from "./useShell";
import { useWhereabouts } from "./useWhereabouts";

interface Panels {
  shell: Shell;
  /** The one that a phone shows. */
  panel: PanelName;
  /** What `openSide` put over the thread or members. */
  guest: ReactNode;
  isSideOpen: boolean;
  /** Answers a swipe, or Android's Back. */
  slideTo: (panel: PanelName) => void;
}

const scopeOf = ({ serverId, path }: Place): string => serverId ?? path;

/** For an observer. Decides which panels show, from the address and from what screens ask. */
export function usePanels({ place, channel, isInFront }: Scene): Panels {
  const wide = useIsWide();
  const whereabouts = useWhereabouts();
  const [panel, setPanel] = useState(panelOf(place));
  const [guest, setGuest] = useState<ReactNode>();

  const [followed, setFollowed] = useState(place);
  if (followed !== place) {
    setFollowed(place);
    setPanel(panelOf(place));
    if (place.threadId || scopeOf(place) !== scopeOf(followed))
      setGuest(undefined);
  }
  // A new address is followed above. Asking for the current one changes nothing there.
  useEffect(
    () =>
      onGoTo((address) => {
        if (placeOf(address).path !== place.path) return;
        setPanel(panelOf(place));
        if (place.threadId) setGuest(undefined);
      }),
    [place],
  );

  const type = channel?.type;
  const channelPath = channel && paths.channel(channel.serverId, channel.id);
  const hasGuest = guest !== undefined;
  const hasThread = !!channel && !!place.threadId;
  const hasMembers = !!type && !!whereabouts.last.showsMembers[type];
  const isCentreVisible = isInFront && (wide || panel === "centre");
  const isSideOpen = wide
    ? hasGuest || hasThread || hasMembers
    : panel === "side";

  // Once a server's opening channel is in view, the address names it.
  const isUnnamed = isCentreVisible && !place.channelId;
  useEffect(() => {
    if (isUnnamed && channelPath) router.replace(channelPath);
  }, [isUnnamed, channelPath]);

  const controls = useMemo(() => {
    const areMembersVisible = isSideOpen && !hasGuest && !hasThread;
    const uncoverMembers = () => {
      setGuest(undefined);
      if (hasThread && channelPath) router.navigate(channelPath);
    };
    const slideTo = (next: PanelName) => {
      if (isSideOpen) uncoverMembers();
      setPanel(next);
    };
    const showMembers = (shown: boolean) => {
      uncoverMembers();
      if (!wide) setPanel(shown ? "side" : "centre");
      else if (type) whereabouts.note({ showsMembers: { [type]: shown } });
    };
    const shell: Shell = {
      isCentreVisible,
      isSideVisible: isInFront && isSideOpen,
      areMembersVisible,
      showList: () => setPanel("list"),
      showCentre: () => setPanel("centre"),
      toggleMembers: () => showMembers(!areMembersVisible),
      openSide(content) {
        setGuest(content);
        setPanel("side");
      },
      closeSide() {
        if (areMembersVisible) showMembers(false);
        else if (hasGuest && hasThread) setGuest(undefined);
        else slideTo("centre");
      },
    };
    return { shell, slideTo };
  }, [
    channelPath,
    hasGuest,
    hasThread,
    isCentreVisible,
    isInFront,
    isSideOpen,
    type,
    whereabouts,
    wide,
  ]);

  // Without its channel the side has nothing to show, and the centre says why.
  const isSideEmpty = panel === "side" && !channel && !hasGuest;
  return {
    ...controls,
    guest,
    isSideOpen,
    panel: isSideEmpty ? "centre" : panel,
  };
}
