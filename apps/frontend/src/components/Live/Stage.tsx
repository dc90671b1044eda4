import { observer } from "mobx-react";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { ScrollView, useWindowDimensions } from "react-native";
import { useTranslation } from "../../i18n";
import type { CameraRig } from "../../stores/live/CameraRig";
import { Column, Divider, IconButton, openSheet, Row, Screen } from "../../ui";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { MicrophoneLine } from "./MicrophoneLine";
import { Preview } from "./Preview";
import { StageControls } from "./StageControls";
import { FloatingChat, StreamChat } from "./StreamChat";
import { StreamHealth, StreamTally } from "./StreamStatus";
import { StreamTrouble } from "./StreamTrouble";

const SIDE_WIDTH_PT = 360;
/** However much is wrong, the picture and Stop keep their room. */
const REPORT_STYLE = { flexGrow: 0, flexShrink: 0, maxHeight: "55%" } as const;

interface Props {
  rig: CameraRig;
  onLeave: () => void;
}

const Report = observer(function Report({ rig }: Pick<Props, "rig">) {
  const { t } = useTranslation("live");
  return (
    <ScrollView style={REPORT_STYLE}>
      <Column px={3} pb={2} gap={2}>
        <StreamHealth />
        <MicrophoneLine rig={rig} />
        {!!rig.error && (
          <CapturePrompt
            error={rig.error}
            outcome={t("trouble.capture")}
            onRetry={rig.refresh}
          />
        )}
        <StreamTrouble source={rig.isReady ? rig : undefined} />
      </Column>
    </ScrollView>
  );
});

/** The screen of a stream that is under way. */
export const Stage = observer(function Stage({ rig, onLeave }: Props) {
  const { t } = useTranslation("live");
  const { width, height } = useWindowDimensions();
  const chatIsBeside = width > height;
  const chatFloats = !chatIsBeside && rig.orientation === "portrait";
  const openChat = () =>
    openSheet({
      title: t("chat.title"),
      size: "tall",
      scroll: false,
      content: () => <StreamChat />,
    });

  const header = (
    <Row p={1} gap={1}>
      <IconButton
        icon={CaretDownIcon}
        label={t("controls.minimise")}
        onPress={onLeave}
      />
      <Row flex>
        <StreamTally />
      </Row>
      {chatFloats && (
        <IconButton
          icon={ChatsCircleIcon}
          label={t("chat.open")}
          onPress={openChat}
        />
      )}
    </Row>
  );
  const controls = <StageControls rig={rig} />;

  if (chatIsBeside) {
    return (
      <Screen level="page">
        <Row flex align="stretch" gap={2} p={2}>
          <Column flex>
            {header}
            <Preview rig={rig}>{controls}</Preview>
          </Column>
          <Column
            width={SIDE_WIDTH_PT}
            maxWidth="40%"
            pt={3}
            level="surface"
            radius="xl"
            clip
          >
            <Report rig={rig} />
            <Divider />
            <StreamChat />
          </Column>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen level="page" header={header}>
      <Report rig={rig} />
      {chatFloats ? (
        <Preview rig={rig}>
          <Column maxHeight="40%">
            <FloatingChat />
          </Column>
          {controls}
        </Preview>
      ) : (
        <Column flex pb={3}>
          <Column shrink height={(width * 9) / 16}>
            <Preview rig={rig} />
          </Column>
          <Column flex clip>
            <StreamChat />
          </Column>
          {controls}
        </Column>
      )}
    </Screen>
  );
});
