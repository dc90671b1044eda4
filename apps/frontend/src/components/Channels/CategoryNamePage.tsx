import { categoryForm, type Category } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";

interface Props {
  serverId: string;
  category?: Category;
  sheet: Sheet;
}

function CategoryNamePage({ serverId, category, sheet }: Props) {
  const { api } = useProfile();
  const form = useForm({
    schema: categoryForm,
    initial: { name: category?.name ?? "" },
    onSubmit: async ({ name }) => {
      if (category) await api.renameCategory({ categoryId: category.id, name });
      else await api.createCategory({ serverId, name });
      sheet.close();
    },
  });
  return (
    <>
      <TextField
        autoFocus
        label={t("community:category.name")}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      <SubmitButton form={form} label={t(category ? "save" : "create")} />
    </>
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
