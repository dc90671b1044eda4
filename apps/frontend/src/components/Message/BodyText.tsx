import { useTranslation } from "../../i18n";
import { Text } from "../../ui";
import { Markdown } from "../Markdown/Markdown";
import type { BodyProps } from "./Body.types";

function EditedMark() {
  const { t } = useTranslation("chat");
  return (
    <Text
      variant="caption"
      tone="muted"
      selectable={false}
      style={{ lineHeight: undefined }}
    >
      {t("message.edited")}
    </Text>
  );
}

export function BodyText({ message, unsent }: BodyProps) {
  const { body, serverId, mentions, editedAt } = message;
  if (!body) return null;
  return (
    <Markdown
      body={body}
      serverId={serverId}
      mentions={mentions}
      tone={unsent && "muted"}
      suffix={!!editedAt && <EditedMark />}
    />
  );
}
