import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ScrollView, useWindowDimensions } from "react-native";
import { describeError, useTranslation } from "../../i18n";
import type { Production } from "../../stores/studio/desktop/Production";
import type { Studio } from "../../stores/studio/desktop/Studio";
import { Column, Divider, Notice, Row, Screen, useTheme } from "../../ui";
import { DocumentTitle } from "../Shell/DocumentTitle";
import { useLent } from "./lent";
import { MixerPanel } from "./MixerPanel";
import { ObsView } from "./ObsView";
import { PhonesPanel } from "./PhonesPanel";
import { ProgramView } from "./ProgramView";
import { ScenesPanel } from "./ScenesPanel";
import { SourceNotices, SourcesPanel } from "./SourcesPanel";
import { StudioHeader } from "./StudioHeader";
import { TakesPanel } from "./TakesPanel";
import { Transport } from "./Transport";

const SIDE_PT = 290;
const LEAST_CENTRE_PT = 520;
const CHAT_HEIGHT_PT = 340;

const Centre = observer(function Centre({
  studio,
  production,
}: {
  studio: Studio;
  production: Production;
}) {
  const { t } = useTranslation(["studio", "common"]);
  const { StreamStatus, StreamTrouble } = useLent();
  const { setup, isLive } = studio;
  const { fault, program, feeds, mixer } = production;
  return (
    <>
      <ProgramView setup={setup} track={program.video} />
      <Transport production={production} isLive={isLive} />
      {isLive && <StreamStatus />}
      {isLive && <StreamTrouble />}
      {fault && (
        <Notice
          intent="danger"
          title={describeError(new Refusal(fault))}
          text={t("takes.brokenOff")}
          action={{
            label: t("common:close"),
            onPress: () => production.dismissFault(),
          }}
        />
      )}
      <SourceNotices studio={studio} feeds={feeds} />
      <Column level="surface" radius="lg" bordered>
        <MixerPanel setup={setup} mixer={mixer} />
      </Column>
    </>
  );
});

/** Three columns where they fit; else the side panels share one, or follow the program. */
export const Workspace = observer(function Workspace({
  studio,
  onLeave,
}: {
  studio: Studio;
  onLeave: () => void;
}) {
  const { t } = useTranslation("studio");
  const { colors, textScale } = useTheme();
  const { StreamChat } = useLent();
  const sideWidth = SIDE_PT * Math.max(1, textScale);
  const sides = Math.floor(
    (useWindowDimensions().width - LEAST_CENTRE_PT) / sideWidth,
  );
  const side = {
    width: sideWidth,
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
  };
  const { production, setup } = studio;

  const inputs = production && (
    <>
      <ScenesPanel setup={setup} />
      <Divider />
      <SourcesPanel studio={studio} feeds={production.feeds} />
    </>
  );
  const outputs = (
    <>
      {studio.isLive && (
        <Column height={CHAT_HEIGHT_PT}>
          <StreamChat />
          <Divider />
        </Column>
      )}
      <PhonesPanel studio={studio} />
      {production && <Divider />}
      {production && <TakesPanel production={production} />}
    </>
  );
  const both = (
    <>
      {inputs}
      {inputs && <Divider />}
      {outputs}
    </>
  );
  return (
    <Screen
      level="page"
      header={<StudioHeader studio={studio} onLeave={onLeave} />}
    >
      <DocumentTitle parts={[t("title")]} />
      <Row flex align="stretch" role="main">
        {sides >= 2 && inputs && <ScrollView style={side}>{inputs}</ScrollView>}
        <ScrollView style={{ flex: 1 }}>
          <Column p={4} gap={3}>
            {production ? (
              <Centre studio={studio} production={production} />
            ) : (
              <ObsView studio={studio} />
            )}
            {sides < 1 && (
              <Column level="surface" radius="lg" bordered>
                {both}
              </Column>
            )}
          </Column>
        </ScrollView>
        {sides >= 1 && (
          <ScrollView style={side}>{sides === 1 ? both : outputs}</ScrollView>
        )}
      </Row>
    </Screen>
  );
});
