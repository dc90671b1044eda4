import { attempt, openSheet } from "../../ui";
import { memberChoicesPage } from "../Lists/MemberChoices";

export function chooseMember(
  title: string,
  serverId: string,
  onChosen: (userId: string) => unknown,
): void {
  openSheet(
    memberChoicesPage(title, {
      serverId,
      value: null,
      onChange: (userId) => {
        if (userId) void attempt(() => onChosen(userId));
      },
    }),
  );
}
