import type { Thread } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Column, RADII, useTheme } from "../../ui";
import { excerptOf } from "../Markdown/Excerpt";
import { goTo } from "../Shell/goTo";
import { useThreadParent } from "../Threads/useThreadParent";
import { SidebarRow } from "./SidebarRow";

const STROKE_PT = 2;
/** Under the middle of the channel's icon. */
const STEM_START_PT = 18;
const ELBOW_PT = 12;

interface Props {
  thread: Thread;
  isLast: boolean;
  selected: boolean;
}

export const ThreadRow = observer(function ThreadRow({
  thread,
  isLast,
  selected,
}: Props) {
  const { t } = useTranslation("community");
  const profile = useProfile();
  const { unreads } = profile;
  // Only an untitled thread needs its parent, which it then goes by.
  const parent = useThreadParent(
    thread.title ? { ...thread, parentMessageId: null } : thread,
  );
  const untitled = parent ? excerptOf(profile, parent) : t("list.thread");
  const { colors } = useTheme();
  const { serverId, channelId, id } = thread;
  const ink = { borderColor: colors.outline };
  return (
    <Column ps={8}>
      <View style={styles.connector}>
        <View style={[styles.elbow, ink]} />
        {!isLast && <View style={[styles.stem, ink]} />}
      </View>
      <SidebarRow
        name={thread.title || untitled}
        unread={unreads.badgeFor(id)}
        muted={unreads.attentionFor(serverId, channelId) === "nothing"}
        selected={selected}
        onPress={() => goTo(paths.thread(serverId, channelId, id))}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  // Faded as one shape, so that the strokes do not darken where they overlap.
  connector: {
    position: "absolute",
    start: STEM_START_PT,
    width: ELBOW_PT,
    height: "100%",
    opacity: 0.5,
  },
  elbow: {
    height: "50%",
    borderStartWidth: STROKE_PT,
    borderBottomWidth: STROKE_PT,
    borderBottomStartRadius: RADII.md,
  },
  stem: { position: "absolute", height: "100%", borderStartWidth: STROKE_PT },
});
