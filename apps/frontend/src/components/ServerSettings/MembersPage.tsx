import { observer } from "mobx-react";
import { useState } from "react";
import { useTranslation } from "../../i18n";
import { SearchField } from "../../ui";
import { ListPage } from "./ListPage";
import { MemberResults } from "./MemberResults";
import type { ServerPageProps } from "./page.types";

export const MembersPage = observer(function MembersPage({
  server,
}: ServerPageProps) {
  const { t } = useTranslation("community");
  const [search, setSearch] = useState("");
  return (
    <ListPage
      subtitle={t("memberCount", { count: server.info.memberCount })}
      controls={
        <SearchField
          label={t("members.search")}
          maxLength={100}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <MemberResults server={server} search={search} />
    </ListPage>
  );
});
