import { observer } from "mobx-react";
import { t } from "../../i18n";
import type { Uplink } from "../../stores/studio/phone/Uplink";
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  openSheet,
  type Sheet,
} from "../../ui";
import { CableSteps } from "./CameraSetup";

function CableHelp({ uplink, sheet }: { uplink: Uplink; sheet: Sheet }) {
  const closing = (work: () => void) => () => {
    work();
    sheet.close();
  };
  return (
    <>
      <CableSteps />
      <Button
        label={t("studio:cable.retry")}
        onPress={closing(() => uplink.restart())}
      />
      {uplink.desktopAddresses.length > 0 ? (
        <ListGroup
          title={t("studio:cable.byHand")}
          footer={t("studio:cable.byHandHint")}
        >
          {uplink.desktopAddresses.map((address) => (
            <ListRow
              key={address}
              title={address}
              onPress={closing(() => uplink.pinTo(address))}
            />
          ))}
        </ListGroup>
      ) : (
        <Notice intent="warning" text={t("studio:cable.noAddresses")} />
      )}
    </>
  );
}

export const UplinkNotice = observer(function UplinkNotice({
  uplink,
}: {
  uplink: Uplink;
}) {
  const { notice } = uplink;
  if (!notice) return null;
  const title = t("studio:cable.help");
  const help = () =>
    openSheet({
      title,
      content: (sheet) => <CableHelp uplink={uplink} sheet={sheet} />,
    });
  const restart = () => uplink.restart();
  const actions = {
    noCable: { label: title, onPress: help },
    cableBlocked: { label: title, onPress: help },
    cablePulled: { label: t("studio:cable.retry"), onPress: restart },
    unreachable: { label: t("retry"), onPress: restart },
    replaced: { label: t("studio:camera.takeOver"), onPress: restart },
  };
  return (
    <Notice
      intent="warning"
      text={t(`studio:camera.notice.${notice}`)}
      action={actions[notice]}
    />
  );
});
