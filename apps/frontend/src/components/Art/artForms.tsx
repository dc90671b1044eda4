import {
  ART_LIMITS,
  artName,
  artTags,
  emojiName,
  Refusal,
  shorten,
  splitFileName,
  type Art,
} from "@bandstand/protocol";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { z } from "zod";
import { useRefetch } from "../../hooks/useApi";
import { t as translate, useTranslation } from "../../i18n";
import { asUpload } from "../../platform/asUpload";
import { pickImages } from "../../platform/pickFiles";
import type { Profile } from "../../stores/Profile";
import {
  Column,
  confirm,
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type MenuItem,
} from "../../ui";
import { MovingPicture } from "./MovingPicture";

const PREVIEW_PT = { emoji: 64, sticker: 140, gif: 160 };
const SUGGESTED_LENGTH = 32;
const SCHEMAS = {
  emoji: z.object({ name: emojiName, tags: artTags }),
  sticker: z.object({ name: artName, tags: artTags }),
  gif: z.object({ name: artName, tags: artTags }),
};

type Words = Pick<Art, "name" | "tags">;

interface Props {
  kind: Art["kind"];
  uri: string;
  initial: Words;
  submitLabel: string;
  onSubmit: (words: Words) => Promise<unknown>;
}

function ArtForm({ kind, uri, initial, submitLabel, onSubmit }: Props) {
  const { t } = useTranslation("media");
  const refetch = useRefetch();
  const form = useForm({
    schema: SCHEMAS[kind],
    initial,
    // No event tells of a change to the user's own GIFs.
    onSubmit: (words) => onSubmit(words).then(() => refetch("searchGifs")),
  });
  return (
    <>
      <Column p={4} radius="lg" level="surface">
        <MovingPicture
          source={{ uri }}
          accessibilityLabel={form.values.name}
          contentFit="contain"
          style={{ width: "100%", height: PREVIEW_PT[kind] }}
        />
      </Column>
      <TextField
        label={t("art.name")}
        hint={kind === "emoji" ? t("emoji.nameHint") : undefined}
        autoCapitalize={kind === "emoji" ? "none" : "sentences"}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      {kind !== "emoji" && (
        <TextField
          label={t("art.tags")}
          hint={t("art.tagsHint")}
          autoCapitalize="none"
          onSubmitEditing={form.submit}
          {...form.field("tags")}
        />
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

/** Asks for a picture, and then for its name. */
export async function addArt(
  kind: Art["kind"],
  create: (words: Words, upload: { file: Blob }) => Promise<unknown>,
): Promise<void> {
  const [picked] = await pickImages(1);
  if (!picked) return;
  const { file } = picked;
  if (file.size > ART_LIMITS.pictureBytes) throw new Refusal("art_too_large");

  const [stem] = splitFileName(picked.name);
  const name =
    kind === "emoji"
      ? (emojiName.safeParse(stem.replace(/[^\p{L}\p{N}]+/gu, " ")).data ?? "")
      : shorten(stem, SUGGESTED_LENGTH);
  openSheet({
    title: translate(`${kind}.add`, { ns: "media" }),
    onClose: () => file.release(),
    content: ({ close }) => (
      <ArtForm
        kind={kind}
        uri={file.uri}
        initial={{ name, tags: "" }}
        submitLabel={translate("add")}
        onSubmit={(words) =>
          create(words, { file: asUpload(file) }).then(close)
        }
      />
    ),
  });
}

/** What someone who manages a picture can do with it. */
export function artActions(
  { api, files }: Profile,
  { id: artId, kind, name, tags }: Art,
  onDeleted?: () => unknown,
): MenuItem[] {
  const edit = () =>
    openSheet({
      title: translate(`${kind}.edit`, { ns: "media" }),
      content: ({ close }) => (
        <ArtForm
          kind={kind}
          uri={files.sources.artAddress(artId)}
          initial={{ name, tags }}
          submitLabel={translate("save")}
          onSubmit={(words) => api.renameArt({ artId, ...words }).then(close)}
        />
      ),
    });
  async function remove() {
    const isSure = await confirm({
      title: translate("deleteQuestion", { ns: "media", name }),
      message: translate(`${kind}.deleteWarning`, { ns: "media" }),
      confirmLabel: translate("delete"),
      danger: true,
    });
    if (isSure) await api.deleteArt({ artId }).then(onDeleted);
  }
  return [
    { label: translate("edit"), icon: PencilSimpleIcon, onPress: edit },
    {
      label: translate("delete"),
      icon: TrashIcon,
      danger: true,
      onPress: remove,
    },
  ];
}
