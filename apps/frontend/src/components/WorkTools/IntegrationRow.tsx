import {
  isErrorCode,
  KINDS_BY_PROVIDER,
  type Integration,
  type WorkKind,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  confirm,
  IconButton,
  ListRow,
  openMenu,
  Spinner,
  toast,
  type Anchor,
} from "../../ui";
import { toggled } from "../Channels/toggled";
import { glyphOf } from "../Work/looks";

export const IntegrationRow = observer(function IntegrationRow({
  integration,
}: {
  integration: Integration;
}) {
  const { t } = useTranslation(["work", "errors"]);
  const { api, servers } = useProfile();
  const {
    id: integrationId,
    project,
    kinds,
    channelName,
    problem,
  } = integration;
  const isOwn = !!integration.accountId;
  const server = servers.get(integration.serverId)?.info.name;
  const place =
    channelName && server
      ? t("followed.place", { channel: channelName, server })
      : t("followed.hiddenPlace");
  // An expired account says so itself, just above.
  const isSaid = isOwn && problem === "linked_account_expired";

  const isSureToDrop = (name: string) =>
    confirm({
      title: t("followed.removeQuestion", { name }),
      message: t("followed.removeWarning"),
      confirmLabel: t("followed.remove"),
      danger: true,
    });
  async function toggle(kind: WorkKind): Promise<void> {
    const isOn = !kinds.includes(kind);
    if (isOn || (await isSureToDrop(t(`kinds.${kind}`))))
      await api.updateIntegration({
        integrationId,
        kinds: toggled(kinds, kind),
      });
  }
  async function sync(): Promise<void> {
    await api.syncIntegration({ integrationId });
    toast.info(t("followed.syncing"));
  }
  async function remove(): Promise<void> {
    if (await isSureToDrop(project))
      await api.removeIntegration({ integrationId });
  }

  const offered = KINDS_BY_PROVIDER[integration.provider];
  const openOptions = (anchor: Anchor) =>
    openMenu({
      title: project,
      anchor,
      groups: [
        offered.map(
          (kind) =>
            isOwn &&
            offered.length > 1 && {
              label: t(`kinds.${kind}`),
              icon: glyphOf({ kind, state: "open" }),
              checked: kinds.includes(kind),
              onPress: () => toggle(kind),
            },
        ),
        [
          isOwn && {
            label: t("followed.sync"),
            icon: ArrowsClockwiseIcon,
            onPress: sync,
          },
        ],
        [
          {
            label: t("followed.remove"),
            icon: TrashIcon,
            danger: true,
            onPress: remove,
          },
        ],
      ],
    });

  return (
    <ListRow
      icon={FolderSimpleIcon}
      title={project}
      description={`${place}\n${kinds.map((kind) => t(`kinds.${kind}`)).join(" · ")}`}
      error={
        problem && isErrorCode(problem) && !isSaid
          ? t(`errors:${problem}`)
          : undefined
      }
      trailing={
        integration.isFilling &&
        !problem && <Spinner label={t("followed.filling")} />
      }
      actions={
        <IconButton
          icon={DotsThreeIcon}
          label={t("followed.options", { name: project })}
          onPress={openOptions}
        />
      }
    />
  );
});
