import {
  parseHost,
  parseInvite,
  signInForm,
  signUpForm,
} from "@bandstand/protocol";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { z } from "zod";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  Column,
  Divider,
  Row,
  SubmitButton,
  Text,
  TextField,
  useForm,
  type InputHandle,
} from "../../ui";
import { authLink, destinationOf, type Errand } from "./errand";
import { hostLabel } from "./hostLabel";
import { openForgotPassword } from "./openForgotPassword";
import { ProviderButton } from "./ProviderButton";
import { useHostInfo } from "./useHostInfo";

const WHERE = { host: z.string(), invite: z.string().trim() };

const PURPOSES = {
  signIn: {
    schema: signInForm.extend(WHERE),
    route: "login",
    passwordKind: "current-password",
    other: "signUp",
  },
  signUp: {
    schema: signUpForm.extend(WHERE),
    route: "register",
    passwordKind: "new-password",
    other: "signIn",
  },
} as const;

const ADDRESS_INPUT = {
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

interface Props {
  purpose: keyof typeof PURPOSES;
  errand: Errand;
}

/** A mistyped host gets its message when the form is sent. */
function orNothing(parse: () => string): string | undefined {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

/** Someone who came by a server's invite need not paste it again. */
function inviteOn({ next }: Errand): string {
  return next?.startsWith(paths.invite(""))
    ? parseInvite(`host${next}`).code
    : "";
}

/** The host's provider or an email and a password, and on phones the host that they are for. */
export function CredentialsForm({ purpose, errand }: Props) {
  const { t } = useTranslation(["auth", "account"]);
  const device = useDevice();
  const { host: hosting, deviceName } = device.services;
  const { schema, route, passwordKind, other } = PURPOSES[purpose];
  const emailInput = useRef<InputHandle>(null);
  const passwordInput = useRef<InputHandle>(null);

  const named = hosting.isFixed
    ? undefined
    : (errand.host ?? device.active?.host);
  const fixed = hosting.isFixed ? hosting.initial : undefined;
  const hostIn = (typed: string) =>
    fixed ?? parseHost(typed, hosting.allowsPlainHttp);
  const form = useForm({
    schema,
    initial: {
      host: hostLabel(named ?? hosting.initial ?? ""),
      email: "",
      password: "",
      invite: inviteOn(errand),
    },
    onSubmit: async ({ host: typed, invite, ...login }) => {
      device.requireRoom();
      const host = hostIn(typed);
      const api = device.apiFor(host);
      const session = await api[route]({
        ...login,
        ...(invite && { invite }),
        deviceName,
      });
      const { id } = await device.adopt(host, session);
      // Any other profile draws the screen afresh, and that leads on by itself.
      if (id === errand.beside) router.replace(destinationOf(errand));
    },
  });
  const typedHost = hosting.isFixed ? undefined : form.values.host;

  // Only once its field is left: half a name may be somebody else's host.
  const [settled, setSettled] = useState(form.values.host);
  const host = orNothing(() => hostIn(settled));
  const { provider, inviteOnly } = useHostInfo(host) ?? {};
  const invite = form.field("invite");

  return (
    <Column gap={4}>
      {!hosting.isFixed && (
        <TextField
          label={t("host")}
          hint={t("hostHint")}
          placeholder={t("hostExample")}
          inputMode="url"
          onSubmitEditing={() => emailInput.current?.focus()}
          onBlur={() => setSettled(form.values.host)}
          {...ADDRESS_INPUT}
          {...form.field("host")}
        />
      )}
      {purpose === "signUp" && (!!inviteOnly || !!invite.error) && (
        <TextField
          label={t("account:invite.label")}
          hint={t("account:invite.hint")}
          onSubmitEditing={() => emailInput.current?.focus()}
          {...ADDRESS_INPUT}
          {...invite}
        />
      )}
      <TextField
        ref={emailInput}
        label={t("email")}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...ADDRESS_INPUT}
        {...form.field("email")}
      />
      <TextField
        ref={passwordInput}
        secret
        label={t("password")}
        hint={purpose === "signUp" ? t("passwordHint") : undefined}
        autoComplete={passwordKind}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <Column gap={2} pt={1}>
        <SubmitButton form={form} label={t(`${purpose}.submit`)} />
        {purpose === "signIn" && (
          <Button
            look="bare"
            intent="neutral"
            size="sm"
            self="center"
            label={t("account:reset.forgot")}
            onPress={() =>
              openForgotPassword({
                host: hostIn(form.values.host),
                email: form.values.email,
              })
            }
          />
        )}
        {!!host && !!provider && (
          <Column gap={3} py={1}>
            <Divider label={t("account:provider.or")} />
            <ProviderButton
              label={t("account:provider.continue", { provider })}
              trip={{
                host,
                next: errand.next,
                invite: invite.value.trim() || undefined,
              }}
            />
          </Column>
        )}
        <Row wrap justify="center">
          <Text variant="small" tone="muted" align="center">
            {t(`${other}.prompt`)}
          </Text>
          <Button
            role="link"
            look="bare"
            size="sm"
            px={2}
            label={t(`${other}.link`)}
            onPress={() =>
              router.replace(authLink(other, { ...errand, host: typedHost }))
            }
          />
        </Row>
      </Column>
    </Column>
  );
}
