import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { describeError, useTranslation } from "../../i18n";
import { obsLoginForm } from "../../stores/studio/desktop/Obs";
import type { Studio } from "../../stores/studio/desktop/Studio";
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Section,
  Select,
  SubmitButton,
  TextField,
  useForm,
} from "../../ui";
import { CameraPageSection } from "./CameraPageSection";
import { useLent } from "./lent";

const USUAL_PORT = "4455";
const WIDTH_PT = 720;

function LoginForm({
  studio,
  fault,
}: {
  studio: Studio;
  fault: string | undefined;
}) {
  const { t } = useTranslation("studio");
  const form = useForm({
    schema: obsLoginForm,
    initial: { port: USUAL_PORT, password: "" },
    keepsDraft: true,
    onSubmit: (login) => studio.connectObs(login),
  });
  const password = form.field("password");
  return (
    <Section title={t("obs.connectTitle")} description={t("obs.connectHint")}>
      {!!fault && !form.error && !password.error && (
        <Notice intent="warning" text={fault} />
      )}
      <Card>
        <TextField
          label={t("obs.port")}
          inputMode="numeric"
          {...form.field("port")}
        />
        <TextField
          secret
          label={t("obs.password")}
          hint={t("obs.passwordHint")}
          autoComplete="off"
          onSubmitEditing={form.submit}
          {...password}
        />
        <SubmitButton form={form} label={t("obs.connect")} />
      </Card>
    </Section>
  );
}

/** With OBS in charge, the studio is its bridge to the phones. */
export const ObsView = observer(function ObsView({
  studio,
}: {
  studio: Studio;
}) {
  const { t } = useTranslation("studio");
  const { DeckKeys } = useLent();
  const { clock } = useProfile().services;
  const { obs } = studio;
  const { view, deck } = obs;
  const fault = deck.fault
    ? describeError(Refusal.from({ code: deck.fault, message: deck.fault }))
    : undefined;
  return (
    <Column gap={5} width="100%" maxWidth={WIDTH_PT} self="center">
      {view ? (
        <Section
          title={t("obs.connected")}
          description={t("obs.connectedHint")}
          action={
            <Button
              size="sm"
              look="tinted"
              intent="neutral"
              label={t("obs.disconnect")}
              onPress={() => studio.forgetObs()}
            />
          }
        >
          {!!fault && <Notice intent="warning" text={fault} />}
          <Select
            label={t("obs.microphone")}
            hint={t(
              view.inputs.length > 0 ? "obs.microphoneHint" : "obs.noInputs",
            )}
            disabled={view.inputs.length === 0}
            options={view.inputs.map(({ name }) => ({
              value: name,
              label: name,
            }))}
            value={view.microphone?.name}
            onChange={(name) => studio.chooseObsMicrophone(name)}
          />
          <DeckKeys
            deck={deck}
            disabled={false}
            now={clock.now}
            onPress={(action) => obs.perform(action)}
          />
        </Section>
      ) : (
        <LoginForm studio={studio} fault={fault} />
      )}
      <Divider />
      <CameraPageSection />
    </Column>
  );
});
