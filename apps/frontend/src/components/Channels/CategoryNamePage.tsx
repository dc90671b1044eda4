import { categoryForm, type Category } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { openSheet, type Sheet } from "../../ui";
import { NameForm } from "../Forms/NameForm";

interface Props {
  serverId: string;
  category?: Category;
  sheet: Sheet;
}

function CategoryNamePage({ serverId, category, sheet }: Props) {
  const { api } = useProfile();
  return (
    <NameForm
      sheet={sheet}
      schema={categoryForm}
      label={t("community:category.name")}
      name={category?.name}
      submitLabel={t(category ? "save" : "create")}
      onSubmit={(name) =>
        category
          ? api.renameCategory({ categoryId: category.id, name })
          : api.createCategory({ serverId, name })
      }
    />
  );
}

/** Renames a category, or without one makes a new one. */
export function openCategoryName(server: JoinedServer, category?: Category) {
  openSheet({
    title: t(`community:category.${category ? "rename" : "create"}`),
    content: (sheet) => (
      <CategoryNamePage
        serverId={server.id}
        category={category}
        sheet={sheet}
      />
    ),
  });
}
