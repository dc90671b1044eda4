import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { saveFile } from "../../platform/saveFile";
import { Button, Card, Section, toast } from "../../ui";
import { SettingsPage } from "../Settings/SettingsPage";
import { Deletion } from "./Deletion";

export function OwnDataPage() {
  const { t } = useTranslation("account");
  const profile = useProfile();

  async function download() {
    const { path } = await profile.api.prepareExport();
    const archive = {
      name: `bandstand-${profile.user.username}.zip`,
      mime: "application/zip",
      kind: "file",
    } as const;
    if (await saveFile(archive, profile.host + path))
      toast.success(t("export.saved"));
  }

  return (
    <SettingsPage>
      <Card>
        <Section title={t("export.title")} description={t("export.hint")}>
          <Button
            look="tinted"
            self="start"
            icon={DownloadSimpleIcon}
            label={t("export.download")}
            onPress={download}
          />
        </Section>
      </Card>
      <Card>
        <Deletion />
      </Card>
    </SettingsPage>
  );
}
