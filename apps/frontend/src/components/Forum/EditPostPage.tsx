import { OPENING_SEQ, type Thread } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import { openSheet, SubmitButton, useForm, type Sheet } from "../../ui";
import { useServerEmoji } from "../Art/useServerEmoji";
import { customEmojiToNames, namesToEmoji } from "../Emoji/typedNames";
import { useKnownEmoji } from "../Emoji/useKnownEmoji";
import { PostFields, typedPostSchema } from "./PostFields";

const headingSchema = typedPostSchema.extend({ body: z.string() });

const EditPostPage = observer(function EditPostPage({
  post,
  body,
  sheet,
}: {
  post: Thread;
  /** Absent when the body is someone else's, or has been deleted. */
  body: string | undefined;
  sheet: Sheet;
}) {
  const { api } = useProfile();
  const withBody = body !== undefined;
  const ownEmoji = useServerEmoji(post.serverId);
  const form = useForm({
    schema: withBody ? typedPostSchema : headingSchema,
    initial: {
      title: post.title,
      body: customEmojiToNames(body ?? "", ownEmoji),
      tags: post.tags.join(", "),
    },
    onSubmit: async (fields) => {
      await api.updatePost({
        ...fields,
        threadId: post.id,
        body: withBody ? namesToEmoji(fields.body, knownEmoji) : undefined,
      });
      sheet.close();
    },
  });
  const knownEmoji = useKnownEmoji(post.serverId, form.values.body);
  return (
    <>
      <PostFields form={form} channelId={post.channelId} withBody={withBody} />
      <SubmitButton form={form} label={t("save")} />
    </>
  );
});

async function ownBodyOf(
  { api, userId }: Profile,
  post: Thread,
): Promise<string | undefined> {
  if (post.authorId !== userId) return undefined;
  const { messages } = await api.listMessages({
    conversationId: post.id,
    aroundSeq: OPENING_SEQ,
    limit: 2,
  });
  return messages.find(({ seq }) => seq === OPENING_SEQ)?.body;
}

export async function openEditPost(
  profile: Profile,
  post: Thread,
): Promise<void> {
  const body = await ownBodyOf(profile, post);
  openSheet({
    title: t("boards:post.edit"),
    width: 560,
    content: (sheet) => <EditPostPage post={post} body={body} sheet={sheet} />,
  });
}
