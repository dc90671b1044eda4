import { messageBody } from "@bandstand/protocol";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  closeOverlays,
  Column,
  Divider,
  IconButton,
  Input,
  Notice,
  Row,
  TARGET_PT,
  useForm,
  useTheme,
} from "../../ui";
import { goTo } from "../Shell/goTo";

const schema = z.object({ body: messageBody });

/** Sends a direct message from someone's profile, and goes on to the conversation. */
export function QuickMessage({
  userId,
  name,
}: {
  userId: string;
  name: string;
}) {
  const { t } = useTranslation(["dms", "chat"]);
  const { colors } = useTheme();
  const { dms, outbox } = useProfile();
  const form = useForm({
    schema,
    initial: { body: "" },
    async onSubmit(message) {
      const id = await dms.start([userId]);
      await outbox.add({ id }, message);
      closeOverlays();
      goTo(paths.dm(id));
    },
  });
  const { value, onChange, error = form.error } = form.field("body");
  const isBlank = value.trim() === "";
  const label = t("placeholder", { name });
  return (
    <>
      <Divider />
      <Column px={4} py={3} gap={2}>
        {!!error && <Notice intent="danger" text={error} />}
        <Row gap={2}>
          <Column flex px={4} radius="sheet" fill={colors.field}>
            <Input
              aria-label={label}
              placeholder={label}
              enterKeyHint="send"
              value={value}
              onChangeText={onChange}
              onSubmitEditing={isBlank ? undefined : form.submit}
              style={{ minHeight: TARGET_PT }}
            />
          </Column>
          <IconButton
            look={isBlank ? "tinted" : "filled"}
            intent={isBlank ? "neutral" : "brand"}
            icon={PaperPlaneRightIcon}
            label={t("chat:composer.send")}
            disabled={isBlank}
            loading={form.submitting}
            onPress={form.submit}
          />
        </Row>
      </Column>
    </>
  );
}
