import {
  workTokenForm,
  type LinkedAccount,
  type TokenProvider,
} from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import {
  openSheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
  type Sheet,
} from "../../ui";
import { hostOf } from "../Work/looks";
import { openFollow } from "./openFollow";

const USUAL_ADDRESSES: Record<TokenProvider, string> = {
  github: "github.com",
  gitlab: "gitlab.com",
  gitea: "",
};

interface Props {
  provider: TokenProvider;
  /** The account whose token is being replaced. */
  renewing?: LinkedAccount;
}

function ConnectPage({ provider, renewing, sheet }: Props & { sheet: Sheet }) {
  const { t } = useTranslation(["work", "live"]);
  const { api, host } = useProfile();
  const address = renewing?.address ?? USUAL_ADDRESSES[provider];
  const form = useForm({
    schema: workTokenForm,
    initial: { address, token: "" },
    onSubmit: async (values) => {
      const { id, name } = await api.connectWorkTool({ provider, ...values });
      sheet.close();
      if (id === renewing?.id)
        toast.success(t("live:integrations.connected", { name }));
      else openFollow({ id, provider });
    },
  });
  return (
    <>
      <TextField
        label={t("connect.address")}
        hint={t("connect.addressHint")}
        placeholder="git.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!address}
        {...form.field("address")}
      />
      <TextField
        secret
        label={t("connect.token")}
        hint={t(`connect.scopes.${provider}`)}
        autoCapitalize="none"
        autoComplete="off"
        autoFocus={!!address}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field("token")}
      />
      <Text variant="small" tone="muted">
        {t("connect.kept", { host: hostOf(host) })}
      </Text>
      <SubmitButton form={form} label={t("connect.submit")} />
    </>
  );
}

export function openConnect(props: Props): void {
  const name = translate(`work:providers.${props.provider}`);
  openSheet({
    title: translate("work:tools.connect", { name }),
    content: (sheet) => <ConnectPage {...props} sheet={sheet} />,
  });
}
