import { MAX_GROUP_SIZE, type DmConversation } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Person } from "../../stores/people/PeopleStore";
import { confirm, IconButton, ListGroup, ListRow, type Sheet } from "../../ui";
import { openSafetyCodes } from "../Keys/openSafetyCodes";
import { TRUST_LOOKS } from "../Keys/trustLooks";
import { openProfile } from "../Profile/openProfile";
import { PersonAvatar } from "../Profile/PersonAvatar";
import { goTo } from "../Shell/goTo";
import { dmSearchPage } from "./dmSearchPage";
import { addPeoplePage, renamePage } from "./groupPages";
import { titleOf } from "./titles";

const MemberRow = observer(function MemberRow({
  dm,
  person,
}: {
  dm: DmConversation;
  person: Person;
}) {
  const { t } = useTranslation(["dms", "common"]);
  const { keys, userId } = useProfile();
  const { user, name } = person;
  const ownerId = dm.isGroup ? dm.memberIds[0] : undefined;

  async function remove() {
    const agreed = await confirm({
      title: t("group.removeQuestion", { name }),
      message: t("group.removeWarning"),
      confirmLabel: t("common:remove"),
      danger: true,
    });
    if (agreed) await (await keys.ready()).groups.remove(dm.id, user.id);
  }
  return (
    <ListRow
      title={name}
      description={`@${user.username}`}
      value={user.id === ownerId ? t("group.owner") : undefined}
      leading={<PersonAvatar person={person} ground="card" />}
      trailing={null}
      actions={
        userId === ownerId &&
        user.id !== userId && (
          <IconButton
            icon={UserMinusIcon}
            label={t("common:removeNamed", { name })}
            onPress={remove}
          />
        )
      }
      onPress={() => openProfile(user.id)}
    />
  );
});

export const DmDetails = observer(function DmDetails({
  dm,
  sheet,
}: {
  dm: DmConversation;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["dms", "keys"]);
  const profile = useProfile();
  const { dms, keys, people } = profile;
  const others = dms.othersIn(dm);
  const trust = dms.trustIn(dm);
  const members = dm.isGroup
    ? dm.memberIds.flatMap((id) => people.get(id) ?? [])
    : others;

  async function leave() {
    const agreed = await confirm({
      title: t("group.leaveQuestion", { name: titleOf(profile, dm) }),
      message: t("group.leaveWarning"),
      confirmLabel: t("group.leave"),
      danger: true,
    });
    if (!agreed) return;
    await (await keys.ready()).groups.leave(dm.id);
    sheet.close();
    goTo(paths.home);
  }

  return (
    <>
      <ListGroup>
        {others.length > 0 && (
          <ListRow
            icon={TRUST_LOOKS[trust].icon}
            title={t(
              others.length > 1 ? "keys:safety.titles" : "keys:safety.title",
            )}
            value={t(`keys:safety.trust.${trust}`)}
            onPress={() => openSafetyCodes(others)}
          />
        )}
        <ListRow
          icon={MagnifyingGlassIcon}
          title={t("search.here")}
          onPress={() => sheet.push(dmSearchPage(dm.id))}
        />
        {dm.isGroup && (
          <ListRow
            icon={PencilSimpleIcon}
            title={t("group.rename")}
            onPress={() => sheet.push(renamePage(dm))}
          />
        )}
        {dm.isGroup && dm.memberIds.length < MAX_GROUP_SIZE && (
          <ListRow
            icon={UserPlusIcon}
            title={t("group.add")}
            onPress={() => sheet.push(addPeoplePage(profile, dm))}
          />
        )}
      </ListGroup>
      <ListGroup
        title={
          dm.isGroup ? t("group.members", { count: members.length }) : undefined
        }
      >
        {members.map((person) => (
          <MemberRow key={person.user.id} dm={dm} person={person} />
        ))}
      </ListGroup>
      <ListGroup>
        {dm.isGroup && (
          <ListRow
            danger
            icon={SignOutIcon}
            title={t("group.leave")}
            onPress={leave}
          />
        )}
      </ListGroup>
    </>
  );
});
