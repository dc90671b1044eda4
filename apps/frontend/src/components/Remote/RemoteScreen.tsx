import type { LinkTransport } from "@bandstand/protocol";
import { useKeepAwake } from "expo-keep-awake";
import {
  router,
  useFocusEffect,
  useIsFocused,
  useLocalSearchParams,
} from "expo-router";
import { observer } from "mobx-react";
import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useCallback, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Remote } from "../../stores/studio/phone/Remote";
import { Column, Header, IconButton, Notice, Screen, Tabs } from "../../ui";
import { DocumentTitle } from "../Shell/DocumentTitle";
import { useWhereabouts } from "../Shell/useWhereabouts";
import { CameraSetup } from "./CameraSetup";
import { DeckKeys } from "./DeckKeys";
import { LinkNotice } from "./LinkNotice";
import { nameOf } from "./LinkRow";
import { openDesktops } from "./pairing";
import { Viewfinder } from "./Viewfinder";

const TOOLS = ["deck", "camera"] as const;

/** A browser lets go when the page is hidden, so this is mounted anew on each return. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Stream Deck and Phone Camera. They share a screen so that one phone can be both at once. */
export const RemoteScreen = observer(function RemoteScreen() {
  const { t } = useTranslation("studio");
  const profile = useProfile();
  const whereabouts = useWhereabouts();
  const isFocused = useIsFocused();
  const tool = useLocalSearchParams().tool === "camera" ? "camera" : "deck";
  const [remote] = useState(() => new Remote(profile));
  useFocusEffect(useCallback(() => remote.open(), [remote]));

  const { desktop, state, deck } = remote;
  const [started, setStarted] = useState<{
    linkId: string;
    transport: LinkTransport;
  }>();
  // A camera never follows to another desktop, or comes back on, without a tap.
  if (started && (started.linkId !== desktop?.id || !isFocused))
    setStarted(undefined);

  const title = t(`${tool}.title`);
  const stateWords = t(`link.state.${state}`);
  const header = (
    <>
      <Header
        plain
        title={title}
        subtitle={
          desktop
            ? t("link.summary", { state: stateWords, name: nameOf(desktop) })
            : remote.desktops && stateWords
        }
        onBack={() => router.dismissTo(whereabouts.last.path ?? paths.home)}
        actions={
          desktop && (
            <IconButton
              icon={DesktopIcon}
              label={t("link.desktops")}
              onPress={() => openDesktops(remote)}
            />
          )
        }
      />
      <Tabs
        label={t("tools")}
        options={TOOLS.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={tool}
        onChange={(next) => router.setParams({ tool: next })}
      />
    </>
  );
  const showsPicture = tool === "camera" && !!started;
  return (
    <Screen header={header}>
      <DocumentTitle parts={[title]} />
      {isFocused && profile.link.inForeground && <StayAwake />}
      {started && (
        <Column flex style={{ display: showsPicture ? "flex" : "none" }}>
          <Viewfinder
            remote={remote}
            transport={started.transport}
            onStop={() => setStarted(undefined)}
          />
        </Column>
      )}
      {!showsPicture && (
        <Screen scroll edges={[]}>
          <LinkNotice remote={remote} />
          {started && (
            <Notice
              intent="danger"
              icon={VideoCameraIcon}
              text={t("camera.isOn")}
            />
          )}
          {tool === "deck" ? (
            <DeckKeys
              deck={deck}
              disabled={state !== "connected" || !deck?.isReady}
              now={remote.desktopTime}
              onPress={(action) => remote.press(action)}
            />
          ) : (
            <CameraSetup remote={remote} onStart={setStarted} />
          )}
        </Screen>
      )}
    </Screen>
  );
});
