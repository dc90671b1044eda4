import { ArrowBendUpLeftIcon } from "phosphor-react-native/src/icons/ArrowBendUpLeft";
import { ChatCircleDotsIcon } from "phosphor-react-native/src/icons/ChatCircleDots";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { PushPinSlashIcon } from "phosphor-react-native/src/icons/PushPinSlash";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import { confirm, type Glyph, type MenuItem } from "../../ui";
import { translateAction } from "../Ai/aiActions";
import type { Chat } from "../Chat/Chat.types";
import { reportAction } from "../Dms/reportAction";
import { copyText } from "../Markdown/copyText";
import { reportToModerators } from "../Moderation/ReportMessagePage";
import { goTo } from "../Shell/goTo";
import { reactorsPage } from "./ReactorsPage";

/** A message, and where it is being read. */
export interface Subject {
  chat: Chat;
  held: HeldMessage;
}

/** False when the reader may not take it. */
type Action =
  | { label: string; icon: Glyph; danger?: boolean; onPress: () => unknown }
  | false;

export async function openThread({ chat, held }: Subject): Promise<void> {
  const { api, servers } = chat.profile;
  const { serverId = "", conversationId } = held.shown;
  let { threadId } = held.shown;
  if (!threadId) {
    const thread = await api.openThread({ messageId: held.id });
    servers.get(serverId)?.putThread(thread);
    threadId = thread.id;
  }
  goTo(paths.thread(serverId, conversationId, threadId));
}

const reply = ({ chat, held }: Subject): Action =>
  !chat.rules.lockedReason && {
    label: t("chat:actions.reply"),
    icon: ArrowBendUpLeftIcon,
    onPress: () => chat.editor.replyTo(held),
  };

const edit = ({ chat, held }: Subject): Action =>
  held.isMine &&
  !held.shown.unreadable &&
  !held.shown.work &&
  !chat.rules.lockedReason && {
    label: t("edit"),
    icon: PencilSimpleIcon,
    onPress: () => chat.editor.edit(held),
  };

const thread = (subject: Subject): Action =>
  !!(subject.held.shown.threadId ?? subject.chat.rules.may?.startThreads) && {
    label: t("chat:actions.openThread"),
    icon: ChatsCircleIcon,
    onPress: () => openThread(subject),
  };

const pin = ({ chat, held: { id, shown } }: Subject): Action =>
  !!chat.rules.may?.pin && {
    label: t(shown.pinned ? "chat:actions.unpin" : "chat:actions.pin"),
    icon: shown.pinned ? PushPinSlashIcon : PushPinIcon,
    onPress: () =>
      chat.profile.api.setPinned({ messageId: id, pinned: !shown.pinned }),
  };

const copyBody = ({ held }: Subject): Action =>
  held.shown.body !== "" && {
    label: t("chat:actions.copyText"),
    icon: CopyIcon,
    onPress: () => copyText(held.shown.body),
  };

const copyLink = ({ chat, held }: Subject): Action => ({
  label: t("chat:actions.copyLink"),
  icon: LinkIcon,
  onPress: () => copyText(chat.profile.host + paths.message(held.shown)),
});

const markUnread = ({ chat, held }: Subject): Action =>
  !held.isMine && {
    label: t("chat:actions.markUnread"),
    icon: ChatCircleDotsIcon,
    onPress: () => chat.bookmark.markUnread(held.stored),
  };

const whoReacted = ({ held }: Subject): MenuItem | false =>
  held.shown.reactions.length > 0 && {
    label: t("chat:actions.whoReacted"),
    icon: SmileyIcon,
    page: reactorsPage(held),
  };

const remove = ({ chat, held }: Subject): Action =>
  (held.isMine || !!chat.rules.may?.deleteOthers) && {
    label: t("delete"),
    icon: TrashIcon,
    danger: true,
    onPress: async () => {
      const isSure = await confirm({
        title: t("chat:actions.deleteTitle"),
        message: t("chat:actions.deleteWarning"),
        confirmLabel: t("delete"),
        danger: true,
      });
      if (isSure) await chat.profile.api.deleteMessage({ messageId: held.id });
    },
  };

const reportToOperator = ({ chat, held }: Subject): MenuItem | undefined =>
  reportAction(chat.conversation, held);

/** The groups of a message's menu. */
export const MENU_ACTIONS: ((
  subject: Subject,
) => MenuItem | false | undefined)[][] = [
  [reply, edit, thread],
  [pin, copyBody, copyLink, translateAction, markUnread, whoReacted],
  [remove, reportToModerators, reportToOperator],
];

/** Those that the pointer reaches without the menu. */
export const TOOLBAR_ACTIONS = [reply, edit, thread];
