import { observer } from "mobx-react";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Tappable,
  TARGET_PT,
  Text,
} from "../../ui";
import { openSafetyCodes } from "../Keys/openSafetyCodes";
import { MARK } from "./Marks";
import { openDuring } from "./openDuring";
import { GRADE_LOOKS, QualityRow } from "./QualityMark";

const WIDTH_PT = 400;

interface Props {
  session: CallSession;
}

const kindOf = ({ serverId }: CallSession) =>
  serverId ? "inTransit" : "endToEnd";

const Details = observer(function Details({ session }: Props) {
  const { t } = useTranslation(["calls", "dms"]);
  const { dms } = useProfile();
  const { own, call, roomId } = session;
  const dm = dms.get(roomId);
  const quality = own && session.qualityOf(own);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={LockSimpleIcon}
          title={t(`privacy.${kindOf(session)}`)}
          description={t(`privacy.${dm ? "signed" : (call?.path ?? "direct")}`)}
        />
        {quality && <QualityRow {...quality} />}
      </ListGroup>
      {dm && (
        <Button
          look="tinted"
          label={t("privacy.compare")}
          onPress={() => openSafetyCodes(dms.othersIn(dm))}
        />
      )}
    </>
  );
});

/** Which kind of encryption the call has, and how good the connection is. */
export const ConnectionLine = observer(function ConnectionLine({
  session,
}: Props) {
  const { t } = useTranslation("calls");
  const grade = session.own && session.qualityOf(session.own)?.grade;
  return (
    <Tappable
      row
      wrap
      shrink
      px={2}
      minHeight={TARGET_PT}
      radius="md"
      style={{ columnGap: 16, alignContent: "center" }}
      onPress={(anchor) =>
        openDuring(session, {
          anchor,
          width: WIDTH_PT,
          title: t("privacy.title"),
          content: () => <Details session={session} />,
        })
      }
    >
      <Row gap={1.5}>
        <Icon {...MARK} glyph={LockSimpleIcon} tone="muted" />
        <Text variant="caption" tone="muted">
          {t(`privacy.${kindOf(session)}`)}
        </Text>
      </Row>
      {grade && (
        <Row gap={1.5}>
          <Icon {...MARK} {...GRADE_LOOKS[grade]} />
          <Text variant="caption" tone="muted">
            {t(`quality.${grade}`)}
          </Text>
        </Row>
      )}
    </Tappable>
  );
});
