import { observer } from "mobx-react";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { memo } from "react";
import { useLingering } from "../../hooks/useLingering";
import { useTranslation } from "../../i18n";
import {
  attempt,
  Column,
  IconButton,
  Input,
  Notice,
  openMenu,
  Row,
  TARGET_PT,
  typeStyle,
  useTheme,
} from "../../ui";
import { AttachmentTray } from "../Attachments/AttachmentTray";
import {
  RecordButton,
  useVoiceRecording,
  VoiceRecorder,
} from "../Attachments/VoiceRecorder";
import type { Chat } from "../Chat/Chat.types";
import { openPicker } from "../Emoji/openPicker";
import { ABOVE_FIELD } from "./aboveField";
import { DraftField } from "./DraftField";
import { plusEntries } from "./plusEntries";
import { StatusLine } from "./StatusLine";
import { SuggestionList } from "./SuggestionList";
import { useAutocomplete } from "./useAutocomplete";

const TALLEST_PT = 160;
const DOUBLE_TAP_MS = 400;

interface Props {
  chat: Chat;
  placeholder: string;
}

/** Answers whether the key was used. */
function pressKey(
  { editor, conversation, bookmark }: Chat,
  key: string,
): boolean {
  if (key === "Enter") {
    void attempt(() => editor.submit());
  } else if (key === "Escape") {
    if (editor.editingId ?? editor.replyToId) editor.cancel();
    else bookmark.clear();
  } else if (key === "ArrowUp" && !editor.text && !editor.editingId) {
    const latest = conversation.history.messages.findLast(
      (held) => held.isMine && held.shown.body,
    );
    if (latest) editor.edit(latest);
  } else {
    return false;
  }
  return true;
}

const EmojiButton = memo(function EmojiButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation("chat");
  return (
    <IconButton
      icon={SmileyIcon}
      label={t("picker.open")}
      onPress={(anchor) => openPicker(chat, anchor)}
    />
  );
});

const Capsule = observer(function Capsule({ chat, placeholder }: Props) {
  const theme = useTheme();
  const autocomplete = useAutocomplete(chat);
  const { lineHeight = 0 } = typeStyle(theme, "body");
  return (
    <>
      <SuggestionList autocomplete={autocomplete} />
      <Row flex align="end" ps={4} radius="sheet" fill={theme.colors.field}>
        <DraftField
          editor={chat.editor}
          placeholder={placeholder}
          maxHeight={TALLEST_PT}
          paddingVertical={(TARGET_PT - lineHeight) / 2}
          activeSuggestionId={autocomplete.activeId}
          onLeave={autocomplete.dismiss}
          onKey={(key) => autocomplete.pressKey(key) || pressKey(chat, key)}
        />
        <EmojiButton chat={chat} />
      </Row>
    </>
  );
});

const SendButton = observer(function SendButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation("chat");
  const { editor } = chat;
  return (
    <IconButton
      look={editor.canSubmit ? "filled" : "tinted"}
      intent={editor.canSubmit ? "brand" : "neutral"}
      disabled={!editor.canSubmit}
      icon={editor.editingId ? CheckIcon : PaperPlaneRightIcon}
      label={t(editor.editingId ? "composer.saveEdit" : "composer.send")}
      onPress={() => {
        void attempt(() => editor.submit());
        editor.focus();
      }}
    />
  );
});

/** The field stays, so that a draft is seen to be kept. */
const Locked = observer(function Locked({
  chat,
  placeholder,
  reason,
}: Props & { reason: string }) {
  const { colors } = useTheme();
  return (
    <Column gap={2} p={3}>
      <Notice intent="neutral" icon={LockSimpleIcon} text={reason} />
      <Column
        justify="center"
        px={4}
        minHeight={TARGET_PT}
        radius="sheet"
        fill={colors.field}
        style={{ opacity: 0.5 }}
      >
        <Input
          readOnly
          aria-disabled
          aria-label={placeholder}
          placeholder={placeholder}
          value={chat.editor.text}
        />
      </Column>
    </Column>
  );
});

export const Composer = observer(function Composer({
  chat,
  placeholder,
}: Props) {
  const { t } = useTranslation("chat");
  const { colors, wide } = useTheme();
  const recording = useVoiceRecording(chat.conversation);
  // Send stays for a moment, or the second half of a double tap would open the microphone.
  const showsSend = useLingering(
    chat.editor.canSubmit || recording.isActive,
    DOUBLE_TAP_MS,
  );
  const { lockedReason } = chat.rules;
  if (lockedReason)
    return (
      <Locked chat={chat} placeholder={placeholder} reason={lockedReason} />
    );
  return (
    <Column
      px={3}
      pb={3}
      style={!wide && { borderTopWidth: 1, borderColor: colors.border }}
    >
      <StatusLine chat={chat} />
      <AttachmentTray conversation={chat.conversation} />
      <Column gap={2}>
        {ABOVE_FIELD.map((Part, index) => (
          <Part key={index} chat={chat} />
        ))}
        {recording.isActive ? (
          <VoiceRecorder
            recording={recording}
            onSend={() => chat.editor.submit()}
          />
        ) : (
          <Row align="end" gap={2}>
            <IconButton
              look="tinted"
              icon={PlusIcon}
              label={t("composer.add")}
              onPress={(anchor) =>
                openMenu({
                  anchor,
                  label: t("composer.add"),
                  groups: plusEntries(chat),
                })
              }
            />
            <Capsule chat={chat} placeholder={placeholder} />
            {showsSend ? (
              <SendButton chat={chat} />
            ) : (
              <RecordButton recording={recording} />
            )}
          </Row>
        )}
      </Column>
    </Column>
  );
});
