import { CodeIcon } from "phosphor-react-native/src/icons/Code";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { QuotesIcon } from "phosphor-react-native/src/icons/Quotes";
import { t } from "../../i18n";
import type { MenuItem } from "../../ui";
import { attachMenu } from "../Attachments/attachMenu";
import type { Chat } from "../Chat/Chat.types";
import { pollEntry } from "../Planning/mounts";

function formatting({ editor }: Chat): MenuItem[] {
  return [
    {
      label: t("chat:composer.codeBlock"),
      icon: CodeIcon,
      onPress: () => editor.wrap("```\n", "\n```\n", { isBlock: true }),
    },
    {
      label: t("chat:composer.quote"),
      icon: QuotesIcon,
      onPress: () => editor.wrap("> ", "", { isBlock: true }),
    },
    {
      label: t("chat:composer.spoiler"),
      icon: EyeSlashIcon,
      onPress: () => editor.wrap("||", "||"),
    },
  ];
}

/** The groups of the composer's plus sheet. */
export function plusEntries(chat: Chat): MenuItem[][] {
  return [
    attachMenu(chat.profile, chat.conversation),
    [pollEntry(chat)],
    formatting(chat),
  ];
}
