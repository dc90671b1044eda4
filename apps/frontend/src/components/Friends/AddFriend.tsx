import { friendRequestForm } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { useState } from "react";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Column,
  Notice,
  Section,
  SubmitButton,
  TextField,
  useForm,
} from "../../ui";

export const AddFriend = observer(function AddFriend() {
  const { t } = useTranslation("friends");
  const profile = useProfile();
  const [outcome, setOutcome] = useState<string>();
  const form = useForm({
    schema: friendRequestForm,
    initial: { username: "" },
    onSubmit: async ({ username }): Promise<void> => {
      setOutcome(undefined);
      const { user, state } = await profile.friends.request(username);
      const said = state === "accepted" ? "add.accepted" : "add.sent";
      setOutcome(t(said, { name: user.displayName }));
      form.reset();
    },
  });
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column p={4}>
        <Section
          title={t("add.title")}
          description={t("add.hint", { username: profile.user.username })}
        >
          <TextField
            label={t("add.username")}
            icon={AtIcon}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
            {...form.field("username")}
          />
          <SubmitButton form={form} label={t("add.submit")} />
          {!!outcome && <Notice intent="success" text={outcome} />}
        </Section>
      </Column>
    </ScrollView>
  );
});
