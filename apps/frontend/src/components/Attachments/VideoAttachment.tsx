import type { Attachment } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { useState, type ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { formatDuration, formatPercent, useTranslation } from "../../i18n";
import { offline } from "../../stores/files/offline";
import {
  Column,
  Icon,
  Row,
  Spinner,
  Tappable,
  Text,
  useTheme,
  type PressHandler,
} from "../../ui";
import { FileAttachment } from "./FileCard";
import { FilePicture } from "./FilePicture";
import { frameOf } from "./frame";
import { MediaTag } from "./MediaTag";
import { SaveButtons } from "./SaveButtons";
import { useHold } from "./useSource";

const PLAY_PT = 56;

interface Props {
  file: Attachment;
  onMenu?: PressHandler;
}

/** A poster until it is pressed, so that scrolling past a video fetches none of it. */
export const VideoAttachment = observer(function VideoAttachment({
  file,
  onMenu,
}: Props) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  const { files, link } = useProfile();
  const [player, setPlayer] = useState<ReactNode>();
  const [isUnplayable, setUnplayable] = useState(false);
  const { aspectRatio, ...across } = frameOf(file);
  const arrived = files.sources.progress.get(file.id);
  useHold(file, "content");

  function stop() {
    setPlayer(undefined);
    setUnplayable(!link.isOffline);
  }

  async function play() {
    const uri = await files.sources.uriOf(file);
    const { VideoPlayer } = await import("./VideoPlayer").catch(offline);
    setPlayer(<VideoPlayer uri={uri} onFailure={stop} />);
  }

  if (isUnplayable)
    return <FileAttachment file={file} note={t("unplayable")} />;
  return (
    <Column radius="md" clip bordered level="card" style={across}>
      <Column fill={colors.media} style={{ aspectRatio }}>
        {player ?? (
          <Tappable
            flex
            center
            label={t("open.video", { name: file.name })}
            onPress={play}
            onMenu={onMenu}
          >
            <FilePicture
              file={file}
              part={file.hasPreview && "preview"}
              fit="contain"
            />
            <Column
              center
              width={PLAY_PT}
              height={PLAY_PT}
              radius="full"
              fill={colors.mediaScrim}
            >
              {arrived === undefined ? (
                <Icon glyph={PlayIcon} size={26} tone="onMedia" />
              ) : (
                <Spinner color={colors.onMedia} />
              )}
            </Column>
            {arrived === undefined ? (
              file.durationSec !== undefined && (
                <MediaTag text={formatDuration(Math.round(file.durationSec))} />
              )
            ) : (
              <MediaTag text={formatPercent(arrived)} />
            )}
          </Tappable>
        )}
      </Column>
      <Row ps={3}>
        <Text flex variant="caption" tone="secondary" lines={1}>
          {file.name}
        </Text>
        <SaveButtons file={file} />
      </Row>
    </Column>
  );
});
