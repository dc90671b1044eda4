import {
  allows,
  permissionsOf,
  type Override,
  type Permission,
  type Role,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Card, Chip, Column, Row, Text } from "../../ui";
import { chooseMember } from "../ServerSettings/chooseMember";

interface Props {
  server: JoinedServer;
  role: Role;
  /** As they are being edited. */
  overrides: Override[];
  permissions: Permission[];
}

/** What the chosen role, or any one member, ends up able to do in a channel. */
export const Outcome = observer(function Outcome({
  server,
  role,
  overrides,
  permissions,
}: Props) {
  const { t } = useTranslation("community");
  const { people } = useProfile();
  const [userId, setUserId] = useState<string>();
  const person = userId ? people.get(userId, server.id) : undefined;
  const { name, holder } = person?.member
    ? { name: person.name, holder: person.member }
    : { name: role.name, holder: { userId: "", roleIds: [role.id] } };
  const bits = permissionsOf(server.hierarchy, holder, overrides);
  const choose = t("outcome.member");
  return (
    <Card role="group" aria-label={t("outcome.label")} gap={1} pt={2} pe={2}>
      <Row wrap justify="between">
        <Column shrink py={1}>
          <Text variant="label" weight="semibold">
            {t("outcome.title", { name })}
          </Text>
        </Column>
        {person?.member ? (
          <Chip
            icon={UserIcon}
            label={name}
            onRemove={() => setUserId(undefined)}
          />
        ) : (
          <Chip
            icon={UserIcon}
            label={choose}
            onPress={() => chooseMember(choose, server.id, setUserId)}
          />
        )}
      </Row>
      <Row wrap gap={1.5} role="status">
        {allows(bits, "view") ? (
          permissions
            .filter((permission) => allows(bits, permission))
            .map((permission) => (
              <Chip
                key={permission}
                intent="success"
                icon={CheckIcon}
                label={t(`permissions.${permission}.here`)}
              />
            ))
        ) : (
          <Chip
            intent="danger"
            icon={EyeSlashIcon}
            label={t("outcome.hidden")}
          />
        )}
      </Row>
    </Card>
  );
});
