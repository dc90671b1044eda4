import { observer } from "mobx-react";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import {
  Column,
  ListGroup,
  PALETTES,
  Row,
  Section,
  SwitchRow,
  useTheme,
} from "../../ui";
import { SettingsPage } from "./SettingsPage";
import { TextSize } from "./TextSize";
import { ThemeTile } from "./ThemeTile";

export const AppearancePage = observer(function AppearancePage() {
  const { t } = useTranslation("shell");
  const device = useDevice();
  const current = useTheme().id;
  const choose = (theme: string | null) => device.chooseAppearance({ theme });
  return (
    <SettingsPage>
      <Column gap={6}>
        {/* First, so that the slider stays put while everything below it changes size. */}
        <TextSize />
        <Section title={t("appearance.theme")}>
          <ListGroup>
            <SwitchRow
              title={t("appearance.automatic")}
              description={t("appearance.automaticHint", {
                dark: PALETTES[0].name,
                light: PALETTES[1].name,
              })}
              value={device.appearance.theme === null}
              onChange={(follows) => choose(follows ? null : current)}
            />
          </ListGroup>
          <Row
            role="radiogroup"
            aria-label={t("appearance.theme")}
            wrap
            align="stretch"
            gap={2}
          >
            {PALETTES.map((palette, index) => (
              <ThemeTile
                key={palette.id}
                palette={palette}
                number={index + 1}
                isChosen={palette.id === current}
                onPress={() => choose(palette.id)}
              />
            ))}
          </Row>
        </Section>
      </Column>
    </SettingsPage>
  );
});
