import { observer } from "mobx-react";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { PostDraft } from "../../stores/boards/PostDraft";
import {
  Button,
  Column,
  confirmDiscard,
  openSheet,
  SubmitButton,
  toast,
  useForm,
  type Sheet,
} from "../../ui";
import { namesToEmoji } from "../Emoji/typedNames";
import { useKnownEmoji } from "../Emoji/useKnownEmoji";
import { goTo } from "../Shell/goTo";
import { PostFields, typedPostSchema } from "./PostFields";

const NewPostPage = observer(function NewPostPage({
  serverId,
  draft,
  sheet,
}: {
  serverId: string;
  draft: PostDraft;
  sheet: Sheet;
}) {
  const { api } = useProfile();
  const { channelId } = draft;
  const [initial] = useState(draft.typed);
  const form = useForm({
    schema: typedPostSchema,
    initial,
    keepsDraft: true,
    onSubmit: async (fields) => {
      const post = await api.createPost({
        channelId,
        id: draft.id,
        ...fields,
        body: namesToEmoji(fields.body, knownEmoji),
      });
      draft.clear();
      sheet.close();
      goTo(paths.thread(serverId, channelId, post.id));
    },
  });
  const { title, body, tags } = form.values;
  const knownEmoji = useKnownEmoji(serverId, body);
  useEffect(
    () => draft.change({ title, body, tags }),
    [draft, title, body, tags],
  );

  const discard = async () => {
    if (!(await confirmDiscard())) return;
    draft.clear();
    sheet.close();
  };
  return (
    <>
      <PostFields form={form} channelId={channelId} />
      <Column gap={1}>
        <SubmitButton form={form} label={t("boards:post.publish")} />
        {!draft.isBlank && (
          <Button
            size="sm"
            look="bare"
            intent="neutral"
            label={t("boards:post.discardDraft")}
            onPress={discard}
          />
        )}
      </Column>
    </>
  );
});

export async function openNewPost(
  serverId: string,
  draft: PostDraft,
): Promise<void> {
  // Another tab may have added to it.
  await draft.restore();
  openSheet({
    title: t("boards:forum.newPost"),
    width: 560,
    content: (sheet) => (
      <NewPostPage serverId={serverId} draft={draft} sheet={sheet} />
    ),
    onClose: () => {
      if (!draft.isBlank) toast.info(t("boards:post.draftKept"));
    },
  });
}
