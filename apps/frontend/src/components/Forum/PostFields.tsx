import { FORUM_LIMITS, postForm, postTag } from "@bandstand/protocol";
import { useRef } from "react";
import { z } from "zod";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import type { TypedPost } from "../../stores/boards/PostDraft";
import { Chip, Column, TextField, type Form, type InputHandle } from "../../ui";
import { ChipGroup } from "../Lists/ChipRow";

const BODY_PT = 168;
const TAGS_OFFERED = 8;

/** Latin, Arabic and East Asian commas all part tags. */
function splitTags(text: string): string[] {
  return text
    .split(/[,،、，]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

export const typedPostSchema = postForm.extend({
  tags: z.string().transform(splitTags).pipe(postForm.shape.tags),
});

function TagsField({
  channelId,
  ...field
}: {
  channelId: string;
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation("boards");
  const inUse = useAnswer("listPostTags", { channelId }).data?.tags ?? [];
  const typed = splitTags(field.value);
  return (
    <Column gap={1}>
      <TextField
        label={t("post.tags")}
        hint={t("post.tagsHint", { most: FORUM_LIMITS.tagsPerPost })}
        autoCapitalize="none"
        {...field}
      />
      <ChipGroup>
        {inUse.slice(0, TAGS_OFFERED).map((tag) => {
          const rest = typed.filter(
            (own) => postTag.safeParse(own).data !== tag,
          );
          const selected = rest.length < typed.length;
          const toggled = selected ? rest : [...rest, tag];
          return (
            <Chip
              key={tag}
              label={tag}
              selected={selected}
              onPress={() => field.onChange(toggled.join(", "))}
            />
          );
        })}
      </ChipGroup>
    </Column>
  );
}

export function PostFields({
  form,
  channelId,
  withBody = true,
}: {
  form: Form<TypedPost>;
  channelId: string;
  withBody?: boolean;
}) {
  const { t } = useTranslation("boards");
  const body = useRef<InputHandle>(null);
  return (
    <>
      <TextField
        label={t("post.title")}
        autoFocus={form.values.title === ""}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => body.current?.focus()}
        {...form.field("title")}
      />
      {withBody && (
        <TextField
          ref={body}
          label={t("post.body")}
          hint={t("post.bodyHint")}
          multiline
          style={{ minHeight: BODY_PT }}
          {...form.field("body")}
        />
      )}
      <TagsField channelId={channelId} {...form.field("tags")} />
    </>
  );
}
