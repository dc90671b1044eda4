import { planCodeForm } from "@bandstand/protocol";
import { TicketIcon } from "phosphor-react-native/src/icons/Ticket";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import {
  Button,
  confirm,
  openSheet,
  Row,
  SubmitButton,
  TextField,
  toast,
  useForm,
  type Sheet,
} from "../../ui";

function RedeemPage({ sheet }: { sheet: Sheet }) {
  const { api } = useProfile();
  const form = useForm({
    schema: planCodeForm,
    initial: { code: "" },
    onSubmit: async (typed) => {
      await api.redeemPlanCode(typed);
      sheet.close();
      toast.success(t("account:plan.redeemed"));
    },
  });
  return (
    <>
      <TextField
        autoFocus
        label={t("account:plan.code")}
        hint={t("account:plan.codeHint")}
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
      <SubmitButton form={form} label={t("account:plan.redeem")} />
    </>
  );
}

export function ManagePlan({ isPaid }: { isPaid: boolean }) {
  const { api } = useProfile();
  const title = t("account:plan.redeemCode");

  async function end() {
    const isSure = await confirm({
      title: t("account:plan.endQuestion"),
      message: t("account:plan.endWarning"),
      confirmLabel: t("account:plan.end"),
      danger: true,
    });
    if (isSure) await api.endPlan();
  }

  return (
    <Row wrap gap={2}>
      <Button
        icon={TicketIcon}
        label={title}
        onPress={() =>
          openSheet({ title, content: (sheet) => <RedeemPage sheet={sheet} /> })
        }
      />
      {isPaid && (
        <Button
          look="bare"
          intent="danger"
          label={t("account:plan.end")}
          onPress={end}
        />
      )}
    </Row>
  );
}
