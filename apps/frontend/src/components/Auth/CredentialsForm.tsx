import { parseHost, signInForm, signUpForm } from "@bandstand/protocol";
import { router } from "expo-router";
import { useRef } from "react";
import { z } from "zod";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  Row,
  SubmitButton,
  Text,
  TextField,
  useForm,
  type InputHandle,
} from "../../ui";
import { authLink, destinationOf, type Errand } from "./errand";
import { hostLabel } from "./hostLabel";

const PURPOSES = {
  signIn: {
    schema: signInForm.extend({ host: z.string() }),
    route: "login",
    passwordKind: "current-password",
    other: "signUp",
  },
  signUp: {
    schema: signUpForm.extend({ host: z.string() }),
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

/** An email and a password, and on phones the host that they are for. */
export function CredentialsForm({ purpose, errand }: Props) {
  const { t } = useTranslation("auth");
  const device = useDevice();
  const { host: hosting, deviceName } = device.services;
  const { schema, route, passwordKind, other } = PURPOSES[purpose];
  const emailInput = useRef<InputHandle>(null);
  const passwordInput = useRef<InputHandle>(null);

  const named = hosting.isFixed
    ? undefined
    : (errand.host ?? device.active?.host);
  const form = useForm({
    schema,
    initial: {
      host: hostLabel(named ?? hosting.initial ?? ""),
      email: "",
      password: "",
    },
    onSubmit: async ({ host: typed, ...login }) => {
      const fixed = hosting.isFixed ? hosting.initial : undefined;
      const host = fixed ?? parseHost(typed, hosting.allowsPlainHttp);
      const api = device.apiFor(host);
      const session = await api[route]({ ...login, deviceName });
      const { id } = await device.adopt(host, session);
      // Any other profile draws the screen afresh, and that leads on by itself.
      if (id === errand.beside) router.replace(destinationOf(errand));
    },
  });
  const typedHost = hosting.isFixed ? undefined : form.values.host;

  return (
    <Column gap={4}>
      {!hosting.isFixed && (
        <TextField
          label={t("host")}
          hint={t("hostHint")}
          placeholder={t("hostExample")}
          inputMode="url"
          onSubmitEditing={() => emailInput.current?.focus()}
          {...ADDRESS_INPUT}
          {...form.field("host")}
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
