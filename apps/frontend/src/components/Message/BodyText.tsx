import { useTranslation } from "../../i18n";
import { Text } from "../../ui";
import { Markdown } from "../Markdown/Markdown";
import type { BodyProps } from "./Body.types";

export function BodyText({ message, unsent }: BodyProps) {
  const { t } = useTranslation("chat");
  const { body, serverId, mentions, editedAt } = message;
  if (!body) return null;
  return (
    <Markdown
      body={body}
      serverId={serverId}
      mentions={mentions}
      tone={unsent && "muted"}
      suffix={
        !!editedAt && (
          <Text
            variant="caption"
            tone="muted"
            selectable={false}
            style={{ lineHeight: undefined }}
          >
            {t("message.edited")}
          </Text>
        )
      }
    />
  );
}
