import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { CornersOutIcon } from "phosphor-react-native/src/icons/CornersOut";
import { CropIcon } from "phosphor-react-native/src/icons/Crop";
import { DeviceMobileCameraIcon } from "phosphor-react-native/src/icons/DeviceMobileCamera";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TextTIcon } from "phosphor-react-native/src/icons/TextT";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { WebcamIcon } from "phosphor-react-native/src/icons/Webcam";
import { t } from "../../i18n";
import { pickImages } from "../../platform/pickFiles";
import type { Rtc } from "../../stores/rtc";
import { keyOf, type Feeds } from "../../stores/studio/desktop/Feeds";
import {
  WHOLE,
  type Content,
  type Source,
} from "../../stores/studio/desktop/scenes";
import type { Setup } from "../../stores/studio/desktop/Setup";
import {
  ListGroup,
  ListRow,
  openMenu,
  openSheet,
  type Anchor,
  type Glyph,
  type Sheet,
} from "../../ui";
import { ChannelChoices } from "./ChannelChoices";
import { askForName, askForText } from "./forms";

export const SOURCE_ICONS: Record<Content["kind"], Glyph> = {
  screen: MonitorIcon,
  webcam: WebcamIcon,
  phone: DeviceMobileCameraIcon,
  image: ImageIcon,
  text: TextTIcon,
  chat: ChatsCircleIcon,
};

function ChatChoices({ setup, sheet }: { setup: Setup; sheet: Sheet }) {
  const add = (
    name: string,
    channel: { id: string; serverId: string } | null,
  ) => {
    setup.addSource(name, { kind: "chat", channel });
    sheet.close();
  };
  const streamChat = t("studio:sources.streamChat");
  return (
    <>
      <ListGroup footer={t("studio:sources.chatWarning")}>
        <ListRow
          icon={BroadcastIcon}
          title={streamChat}
          description={t("studio:sources.streamChatHint")}
          onPress={() => add(streamChat, null)}
        />
      </ListGroup>
      <ChannelChoices
        onChoose={({ id, serverId, name }) => add(`#${name}`, { id, serverId })}
      />
    </>
  );
}

async function addWebcam(setup: Setup, rtc: Rtc, anchor: Anchor) {
  const title = t("studio:sources.kind.webcam");
  const add = (name: string, deviceId: string) =>
    setup.addSource(name, { kind: "webcam", deviceId });
  const cameras = (await rtc.listDevices()).filter(
    ({ kind }) => kind === "camera",
  );
  if (cameras.length < 2) return add(title, "");
  const choices = cameras.map(({ id, label }) => ({
    label,
    onPress: () => add(label, id),
  }));
  openMenu({ anchor, title, groups: [choices] });
}

export function openAddSource(
  setup: Setup,
  feeds: Feeds,
  rtc: Rtc,
  anchor: Anchor,
) {
  const ways: Record<Content["kind"], (title: string) => unknown> = {
    screen: (title) =>
      feeds.share(
        setup.addSource(title, { kind: "screen", captureId: setup.newId() }),
      ),
    webcam: () => addWebcam(setup, rtc, anchor),
    phone: (title) => setup.addSource(title, { kind: "phone" }),
    async image() {
      for (const picked of await pickImages(1)) await feeds.addImage(picked);
    },
    text: (title) =>
      askForText({ text: "", hasPlate: true }, (words) =>
        setup.addSource(title, { kind: "text", ...words }),
      ),
    chat: (title) =>
      openSheet({
        title,
        content: (sheet) => <ChatChoices setup={setup} sheet={sheet} />,
      }),
  };
  const kinds = (Object.keys(ways) as Content["kind"][]).map((kind) => {
    const label = t(`studio:sources.kind.${kind}`);
    return {
      label,
      icon: SOURCE_ICONS[kind],
      onPress: () => ways[kind](label),
    };
  });

  const screens = new Map(
    setup.allSources
      .filter(({ content }) => content.kind === "screen")
      .map((source) => [keyOf(source), source]),
  );
  for (const here of setup.scene?.sources ?? []) screens.delete(keyOf(here));
  const reusable = [...screens.values()].map(({ name, content }) => ({
    label: t("studio:sources.reuse", { name }),
    icon: MonitorIcon,
    onPress: () => setup.addSource(name, content),
  }));
  openMenu({
    anchor,
    title: t("studio:sources.add"),
    groups: [kinds, reusable],
  });
}

export function openSourceMenu(
  setup: Setup,
  feeds: Feeds,
  source: Source,
  anchor: Anchor,
) {
  const { id, name, content, isCropped } = source;
  const sources = setup.scene?.sources ?? [];
  const change = (changes: Partial<Source>) => setup.changeSource(id, changes);
  const isWords = content.kind === "text" || content.kind === "chat";
  openMenu({
    anchor,
    title: name,
    groups: [
      [
        content.kind === "screen" && {
          label: t("studio:sources.share"),
          icon: MonitorIcon,
          onPress: () => feeds.share(source),
        },
        content.kind === "text" && {
          label: t("studio:sources.editText"),
          icon: TextTIcon,
          onPress: () =>
            askForText(content, (words) =>
              change({ content: { ...content, ...words } }),
            ),
        },
        {
          label: t("studio:rename"),
          icon: PencilSimpleIcon,
          onPress: () => askForName(t("studio:rename"), name, change),
        },
      ],
      [
        source !== sources.at(-1) && {
          label: t("studio:sources.forward"),
          icon: ArrowUpIcon,
          onPress: () => setup.shiftSource(id, 1),
        },
        source !== sources[0] && {
          label: t("studio:sources.backward"),
          icon: ArrowDownIcon,
          onPress: () => setup.shiftSource(id, -1),
        },
        {
          label: t("studio:sources.whole"),
          icon: CornersOutIcon,
          onPress: () => change({ rect: WHOLE }),
        },
        !isWords && {
          label: t("studio:sources.crop"),
          icon: CropIcon,
          checked: isCropped,
          onPress: () => change({ isCropped: !isCropped }),
        },
      ],
      [
        {
          label: t("remove"),
          icon: TrashIcon,
          danger: true,
          onPress: () => setup.removeSource(id),
        },
      ],
    ],
  });
}
