import { observer } from "mobx-react";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import { Button, IconButton, ListRow, type Anchor } from "../../ui";
import { openProfile } from "../Profile/openProfile";
import { PersonAvatar } from "../Profile/PersonAvatar";
import { goToDmWith, openPersonMenu } from "./friendActions";

export const FriendRow = observer(function FriendRow({
  person,
}: {
  person: Person;
}) {
  const { t } = useTranslation("friends");
  const profile = useProfile();
  const { friends } = profile;
  const { user, name } = person;
  const state = friends.stateWith(user.id);
  const showMenu = (anchor?: Anchor) => openPersonMenu(profile, user, anchor);
  const drop = (label: string) => (
    <IconButton
      size="sm"
      look="tinted"
      icon={XIcon}
      label={label}
      onPress={() => friends.remove(user.id)}
    />
  );

  const actions = {
    accepted: (
      <>
        <IconButton
          size="sm"
          look="tinted"
          icon={ChatCircleIcon}
          label={t("actions.messageNamed", { name })}
          onPress={() => goToDmWith(profile, user.id)}
        />
        <IconButton
          size="sm"
          icon={DotsThreeIcon}
          label={t("actions.moreNamed", { name })}
          onPress={showMenu}
        />
      </>
    ),
    pending_in: (
      <>
        <IconButton
          size="sm"
          look="tinted"
          intent="success"
          icon={CheckIcon}
          label={t("actions.acceptNamed", { name })}
          onPress={() => friends.accept(user.id)}
        />
        {drop(t("actions.declineNamed", { name }))}
      </>
    ),
    pending_out: drop(t("actions.withdrawNamed", { name })),
    blocked: (
      <Button
        size="sm"
        look="tinted"
        intent="neutral"
        label={t("actions.unblock")}
        onPress={() => friends.setBlocked(user.id, false)}
      />
    ),
  };
  return (
    <ListRow
      title={name}
      description={`@${user.username}`}
      leading={<PersonAvatar person={person} size={40} />}
      radius="md"
      actions={state && actions[state]}
      onPress={() => openProfile(user.id)}
      onMenu={showMenu}
    />
  );
});
