import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import {
  Avatar,
  Icon,
  ListGroup,
  ListRow,
  openSheet,
  type PageOptions,
  type Sheet,
} from "../../ui";
import { SafetyCodePage } from "./SafetyCodePage";
import { TRUST_LOOKS } from "./trustLooks";

const pageFor = (person: Person): PageOptions => ({
  title: t("keys:safety.title"),
  subtitle: person.name,
  content: () => <SafetyCodePage person={person} />,
});

const Members = observer(function Members({
  people,
  sheet,
}: {
  people: Person[];
  sheet: Sheet;
}) {
  const { keys } = useProfile();
  return (
    <ListGroup footer={t("keys:safety.eachMember")}>
      {people.map((person) => {
        const { user, name, avatarUri } = person;
        const trust = keys.trustIn([user.id]);
        const { icon, intent } = TRUST_LOOKS[trust];
        return (
          <ListRow
            key={user.id}
            title={name}
            description={t(`keys:safety.trust.${trust}`)}
            leading={<Avatar id={user.id} name={name} uri={avatarUri} />}
            trailing={<Icon glyph={icon} tone={intent} />}
            onPress={() => sheet.push(pageFor(person))}
          />
        );
      })}
    </ListGroup>
  );
});

/** One person's code, or a list that leads to each of several. */
export function openSafetyCodes(people: Person[]): void {
  const [first] = people;
  openSheet(
    first && people.length === 1
      ? pageFor(first)
      : {
          title: t("keys:safety.titles"),
          content: (sheet) => <Members people={people} sheet={sheet} />,
        },
  );
}
