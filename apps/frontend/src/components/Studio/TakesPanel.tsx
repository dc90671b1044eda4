import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useProfile } from "../../contexts/profile";
import { formatBytes, formatDuration, formatMessageTime, t } from "../../i18n";
import { saveFile } from "../../platform/saveFile";
import type { Profile } from "../../stores/Profile";
import type { Take } from "../../stores/studio/desktop/engine";
import type { Production } from "../../stores/studio/desktop/Production";
import {
  confirm,
  openMenu,
  openSheet,
  RADII,
  SkeletonRows,
  toast,
  type Anchor,
} from "../../ui";
import { ChannelChoices, type ChosenChannel } from "./ChannelChoices";
import { Panel, PanelHint, PanelRow } from "./Panel";

const PLAYER_WIDTH_PT = 880;

const titleOf = ({ kind, seconds }: Take) =>
  t(`studio:takes.${kind}`, { length: formatDuration(seconds ?? 0) });

async function play(production: Production, take: Take) {
  const file = await production.openTake(take);
  const title = titleOf(take);
  openSheet({
    title,
    width: PLAYER_WIDTH_PT,
    onClose: () => file.release(),
    content: () => (
      <video
        src={file.uri}
        aria-label={title}
        controls
        autoPlay
        onError={() => toast.error(t("studio:takes.unplayable"))}
        style={{ width: "100%", aspectRatio: 16 / 9, borderRadius: RADII.md }}
      />
    ),
  });
}

function askWhereToPost(
  { servers }: Profile,
  production: Production,
  take: Take,
) {
  const post = async ({ id, serverId, name }: ChosenChannel) => {
    const server = servers.get(serverId);
    if (server && !server.isLoaded) await servers.load(server);
    if (!server?.can("send", server.channelOf(id)))
      throw new Refusal("forbidden");
    await production.postTake(take, { id, serverId });
    toast.success(t("studio:takes.posting", { name }));
  };
  openSheet({
    title: t("studio:takes.post"),
    content: (sheet) => (
      <ChannelChoices onChoose={(channel) => post(channel).then(sheet.close)} />
    ),
  });
}

function openTakeMenu(
  profile: Profile,
  production: Production,
  take: Take,
  anchor: Anchor,
) {
  const download = async () =>
    saveFile(
      { name: take.name, kind: "video", mime: "video/mp4" },
      (await production.openTake(take)).uri,
    );
  const remove = async () => {
    const isSure = await confirm({
      title: t("studio:deleteQuestion", { name: titleOf(take) }),
      message: t("studio:takes.deleteWarning"),
      confirmLabel: t("delete"),
      danger: true,
    });
    if (isSure) await production.deleteTake(take);
  };
  openMenu({
    anchor,
    title: titleOf(take),
    groups: [
      [
        {
          label: t("studio:takes.play"),
          icon: PlayIcon,
          onPress: () => play(production, take),
        },
        {
          label: t("studio:takes.post"),
          icon: PaperPlaneRightIcon,
          onPress: () => askWhereToPost(profile, production, take),
        },
        {
          label: t("studio:takes.export"),
          icon: DownloadSimpleIcon,
          onPress: download,
        },
      ],
      [{ label: t("delete"), icon: TrashIcon, danger: true, onPress: remove }],
    ],
  });
}

export const TakesPanel = observer(function TakesPanel({
  production,
}: {
  production: Production;
}) {
  const profile = useProfile();
  const { takes } = production;
  return (
    <Panel title={t("studio:takes.title")}>
      {!takes && <SkeletonRows count={2} />}
      {takes?.length === 0 && <PanelHint>{t("studio:takes.none")}</PanelHint>}
      {takes?.map((take) => (
        <PanelRow
          key={take.name}
          name={titleOf(take)}
          icon={take.kind === "clip" ? ScissorsIcon : FilmStripIcon}
          detail={
            take.seconds === null
              ? t("studio:takes.unplayable")
              : t("studio:takes.facts", {
                  time: formatMessageTime(take.madeAt),
                  size: formatBytes(take.bytes),
                })
          }
          onPress={() => play(production, take)}
          onMenu={(anchor) => openTakeMenu(profile, production, take, anchor)}
        />
      ))}
    </Panel>
  );
});
