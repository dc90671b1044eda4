import { use } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../base/Box";
import { Text } from "../base/Text";
import { Button, type ButtonProps } from "../controls/Button";
import { Notice } from "../display/Notice";
import { EnclosingPage } from "../overlays/sheets";
import { LeaveGuard } from "./LeaveGuard";
import type { FormStatus } from "./useForm";

/** Ends a form: any failure that belongs to no field, then the button. */
export function SubmitButton({
  form,
  ...button
}: Omit<ButtonProps, "onPress"> & { form: FormStatus }) {
  return (
    <Column gap={3}>
      {!!form.error && <Notice intent="danger" text={form.error} />}
      <Button loading={form.submitting} onPress={form.submit} {...button} />
    </Column>
  );
}

/** A Screen's footer that appears once its form has been edited, and guards the route. */
export function UnsavedBar({ form }: { form: FormStatus }) {
  const { t } = useTranslation();
  const inSheet = use(EnclosingPage) !== null;
  if (!form.dirty) return null;
  return (
    <Column px={3} pb={3} pt={1}>
      {!inSheet && !form.submitting && <LeaveGuard />}
      <Column level="floating" radius="lg" bordered shadow p={1.5} gap={1}>
        {!!form.error && <Notice intent="danger" text={form.error} />}
        <Row wrap justify="end">
          <Column grow shrink p={2}>
            <Text variant="label" role="status">
              {t("unsaved.notice")}
            </Text>
          </Column>
          <Row wrap shrink justify="end">
            <Button
              size="sm"
              look="bare"
              intent="neutral"
              label={t("reset")}
              onPress={form.reset}
            />
            <Button
              size="sm"
              label={t("save")}
              loading={form.submitting}
              onPress={form.submit}
            />
          </Row>
        </Row>
      </Column>
    </Column>
  );
}
