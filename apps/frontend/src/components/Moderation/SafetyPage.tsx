import { blockedWordList } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import {
  ListGroup,
  SkeletonRows,
  SwitchRow,
  TextField,
  UnsavedBar,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import type { ServerPageProps } from "../ServerSettings/page.types";
import { useLiveForm } from "../ServerSettings/useLiveForm";
import { SettingsPage } from "../Settings/SettingsPage";

/** A new line, or any script's comma. */
const SEPARATOR = /[\n,，、،]/;

const schema = z.object({
  words: z
    .string()
    .transform((text) => text.split(SEPARATOR).filter((word) => word.trim()))
    .pipe(blockedWordList),
});

export const SafetyPage = observer(function SafetyPage({
  server,
}: ServerPageProps) {
  const { t } = useTranslation("community");
  const { api } = useProfile();
  const serverId = server.id;
  const { data, error, refetch } = useAnswer("listBlockedWords", { serverId });
  useServerEvent("server.update", useLiveRefetch("listBlockedWords"));
  const form = useLiveForm({
    schema,
    initial: { words: data?.words.join(", ") ?? "" },
    onSubmit: ({ words }) => api.setBlockedWords({ serverId, words }),
  });

  const words = () => {
    if (data) {
      return (
        <TextField
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t("safety.words")}
          hint={t("safety.wordsHint")}
          {...form.field("words")}
        />
      );
    }
    return (
      <Unloaded compact query={{ error, refetch }}>
        <SkeletonRows count={2} avatar={0} />
      </Unloaded>
    );
  };
  return (
    <SettingsPage footer={<UnsavedBar form={form} />}>
      <ListGroup>
        <SwitchRow
          icon={HandPalmIcon}
          title={t("safety.pause")}
          description={t("safety.pauseHint")}
          value={server.info.joinsPaused}
          onChange={(paused) => api.setJoinsPaused({ serverId, paused })}
        />
      </ListGroup>
      {words()}
    </SettingsPage>
  );
});
