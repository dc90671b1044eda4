import type { DmConversation } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Badge, Column, Icon, Row, Tappable, Text } from "../../ui";
import { callNewsOf } from "../Calls/callNews";
import { TRUST_LOOKS } from "../Keys/trustLooks";
import { goTo } from "../Shell/goTo";
import { DmAvatar } from "./DmAvatar";
import { subtitleOf, titleOf } from "./titles";

export const DmRow = observer(function DmRow({
  dm,
  selected,
}: {
  dm: DmConversation;
  selected: boolean;
}) {
  const { t } = useTranslation("dms");
  const profile = useProfile();
  const count = profile.unreads.in(dm.id)?.count ?? 0;
  const standsOut = selected || count > 0;
  const trust = profile.dms.trustIn(dm);
  const { icon, intent } = TRUST_LOOKS[trust];
  const news = callNewsOf(profile, dm.id);
  const title = titleOf(profile, dm);
  const subtitle = news?.text ?? subtitleOf(profile, dm);
  const unread = count > 0 && t("unread", { count });
  const spoken = [title, unread, subtitle, t(`lock.${trust}`)];
  return (
    <Column px={2}>
      <Tappable
        role="link"
        label={spoken.filter(Boolean).join(t("nameSeparator"))}
        row
        gap={3}
        px={2}
        py={1.5}
        radius="md"
        selected={selected}
        onPress={() => goTo(paths.dm(dm.id))}
      >
        <DmAvatar dm={dm} size={40} />
        <Column flex>
          <Text
            variant="label"
            size={15}
            lines={1}
            tone={standsOut ? "text" : "secondary"}
            weight={standsOut ? "semibold" : "medium"}
          >
            {title}
          </Text>
          <Row gap={1}>
            <Icon
              glyph={icon}
              size={11}
              tone={trust === "unverified" ? "muted" : intent}
            />
            <Text flex variant="caption" tone={news?.tone ?? "muted"} lines={1}>
              {subtitle}
            </Text>
          </Row>
        </Column>
        <Badge count={count} />
      </Tappable>
    </Column>
  );
});
