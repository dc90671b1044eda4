import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, Column, EmptyState } from "../../ui";
import { openJoin } from "../Invites/openJoin";
import { openCreateServer } from "../Servers/openCreateServer";
import { goTo } from "../Shell/goTo";

const BUTTONS_WIDTH_PT = 280;

/** Home's empty state. */
export function FirstServer({ compact }: { compact?: boolean }) {
  const { t } = useTranslation("shell");
  return (
    <EmptyState
      compact={compact}
      icon={UsersThreeIcon}
      title={t("home.empty")}
      description={t("home.emptyHint")}
    >
      <Column gap={2} width="100%" maxWidth={BUTTONS_WIDTH_PT}>
        <Button
          icon={PlusIcon}
          label={t("create.title")}
          onPress={openCreateServer}
        />
        <Button
          look="tinted"
          icon={CompassIcon}
          label={t("areas.discover")}
          onPress={() => goTo(paths.discover)}
        />
        <Button
          look="bare"
          intent="neutral"
          size="sm"
          label={t("join.title")}
          onPress={openJoin}
        />
      </Column>
    </EmptyState>
  );
}
