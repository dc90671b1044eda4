import { attempt, openSheet } from "../../ui";
import { memberChoicesPage } from "../Lists/MemberChoices";

export function chooseMember(
  title: string,
  serverId: string,
  onChosen: (userId: string) => unknown,
  exceptId?: string,
): void {
  openSheet(
    memberChoicesPage(title, {
      serverId,
      exceptId,
      value: null,
      onChange: (userId) => {
        if (userId) void attempt(() => onChosen(userId));
      },
    }),
  );
}
