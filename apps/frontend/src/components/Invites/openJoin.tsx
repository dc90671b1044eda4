import {
  inviteCode,
  inviteLink,
  parseHost,
  parseInvite,
  parseOrRefuse,
} from "@bandstand/protocol";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { paths } from "../../paths";
import { Button, openSheet, TextField, useForm, type Sheet } from "../../ui";

const joinSchema = z.object({ invite: z.string().trim().min(1) });

function JoinPage({ sheet }: { sheet: Sheet }) {
  const profile = useProfile();
  const { isFixed, allowsPlainHttp } = profile.services.host;
  const form = useForm({
    schema: joinSchema,
    initial: { invite: "" },
    onSubmit: async ({ invite }) => {
      const code = parseOrRefuse(inviteCode, invite);
      const named = parseInvite(invite).host;
      const host = named
        ? parseHost(named, isFixed || allowsPlainHttp)
        : profile.host;
      if (host === profile.host) {
        // A mistyped code is refused here, where it can be mended.
        await profile.api.previewInvite({ code });
        router.navigate(paths.invite(code));
      } else if (isFixed) {
        await openURL(inviteLink(host, code));
      } else {
        router.navigate(paths.invite(code, host));
      }
      sheet.close();
    },
  });
  const field = form.field("invite");
  return (
    <>
      <TextField
        autoFocus
        label={t("shell:join.field")}
        hint={t("shell:join.hint")}
        icon={LinkIcon}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...field}
        error={field.error ?? form.error}
      />
      <Button
        label={t("continue")}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}

export function openJoin(): void {
  openSheet({
    title: t("shell:join.title"),
    content: (sheet) => <JoinPage sheet={sheet} />,
  });
}
