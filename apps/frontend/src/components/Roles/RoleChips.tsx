import type { RoleHolder } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { formatNumber } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Chip } from "../../ui";
import { RoleDot } from "./RoleDot";
import { roleName } from "./roleName";

interface Props {
  server: JoinedServer;
  member: RoleHolder;
  /** The rest become a count. */
  most?: number;
}

/** A member's roles, highest first, for a row that wraps. */
export const RoleChips = observer(function RoleChips({
  server,
  member,
  most = Infinity,
}: Props) {
  const held = server.roles.filter(({ id }) => member.roleIds.includes(id));
  return (
    <>
      {held.slice(0, most).map((role) => (
        <Chip
          key={role.id}
          label={roleName(role)}
          leading={<RoleDot color={role.color} size={8} />}
        />
      ))}
      {held.length > most && (
        <Chip label={`+${formatNumber(held.length - most)}`} />
      )}
    </>
  );
});
