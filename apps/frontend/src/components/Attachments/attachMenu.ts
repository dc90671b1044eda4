import { Refusal } from "@bandstand/protocol";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { t } from "../../i18n";
import { capture, pickDocuments, pickMedia } from "../../platform/pickFiles";
import type { ConversationRef } from "../../stores/conversations/Conversation";
import type { PickedFile } from "../../stores/files/device";
import type { Profile } from "../../stores/Profile";
import type { Glyph, MenuItem } from "../../ui";
import { offerSettings } from "./offerSettings";

/** The ways to attach a file, for the menu behind the composer's plus. */
export function attachMenu(
  { files }: Profile,
  conversation: ConversationRef,
): MenuItem[] {
  const way = (
    name: "gallery" | "photo" | "video" | "file",
    icon: Glyph,
    pick: (room: number) => Promise<PickedFile[]>,
  ): MenuItem => ({
    label: t(`attach.${name}`, { ns: "media" }),
    icon,
    async onPress() {
      const room = files.staging.roomIn(conversation.id);
      if (room <= 0) throw new Refusal("attachment_limit");
      await pick(room).then(
        (picked) => files.staging.attach(conversation, picked),
        offerSettings,
      );
    },
  });
  const camera = capture;

  return [
    way("gallery", ImagesIcon, pickMedia),
    ...(camera
      ? [
          way("photo", CameraIcon, () => camera("images")),
          way("video", VideoCameraIcon, () => camera("videos")),
        ]
      : []),
    way("file", FileIcon, pickDocuments),
  ];
}
