import { observer } from "mobx-react";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { FilmSlateIcon } from "phosphor-react-native/src/icons/FilmSlate";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { t } from "../../i18n";
import type { Scene } from "../../stores/studio/desktop/scenes";
import type { Setup } from "../../stores/studio/desktop/Setup";
import { confirm, IconButton, openMenu, type Anchor } from "../../ui";
import { askForName } from "./forms";
import { Panel, PanelRow } from "./Panel";

function openSceneMenu(setup: Setup, scene: Scene, anchor: Anchor) {
  const { id, name, sources } = scene;
  const { scenes } = setup.data;
  const rename = () =>
    askForName(t("studio:rename"), name, (next) => setup.changeScene(id, next));
  const duplicate = () =>
    askForName(t("studio:scenes.duplicate"), name, (copy) =>
      setup.addScene(copy.name, sources),
    );
  const remove = async () => {
    const isSure = await confirm({
      title: t("studio:deleteQuestion", { name }),
      message: t("studio:scenes.deleteWarning"),
      confirmLabel: t("delete"),
      danger: true,
    });
    if (isSure) setup.removeScene(id);
  };
  openMenu({
    anchor,
    title: name,
    groups: [
      [
        { label: t("studio:rename"), icon: PencilSimpleIcon, onPress: rename },
        {
          label: t("studio:scenes.duplicate"),
          icon: CopyIcon,
          onPress: duplicate,
        },
        scene !== scenes[0] && {
          label: t("studio:scenes.up"),
          icon: ArrowUpIcon,
          onPress: () => setup.shiftScene(id, -1),
        },
        scene !== scenes.at(-1) && {
          label: t("studio:scenes.down"),
          icon: ArrowDownIcon,
          onPress: () => setup.shiftScene(id, 1),
        },
      ],
      [
        scenes.length > 1 && {
          label: t("delete"),
          icon: TrashIcon,
          danger: true,
          onPress: remove,
        },
      ],
    ],
  });
}

export const ScenesPanel = observer(function ScenesPanel({
  setup,
}: {
  setup: Setup;
}) {
  const title = t("studio:scenes.add");
  const add = () => askForName(title, "", ({ name }) => setup.addScene(name));
  return (
    <Panel
      title={t("studio:scenes.title")}
      action={
        <IconButton size="sm" icon={PlusIcon} label={title} onPress={add} />
      }
    >
      {setup.data.scenes.map((scene) => (
        <PanelRow
          key={scene.id}
          name={scene.name}
          icon={FilmSlateIcon}
          iconTone={scene === setup.scene ? "brand" : "muted"}
          selected={scene === setup.scene}
          onPress={() => setup.show(scene.id)}
          onMenu={(anchor) => openSceneMenu(setup, scene, anchor)}
        />
      ))}
    </Panel>
  );
});
