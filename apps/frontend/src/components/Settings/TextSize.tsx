import { LIMITS } from "@bandstand/protocol";
import { ThemeProvider } from "@emotion/react";
import { observer } from "mobx-react";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { formatPercent, useTranslation } from "../../i18n";
import {
  Avatar,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  Section,
  Text,
  toast,
} from "../../ui";
import { Slider } from "../../ui/dragged";

const STEP = 0.1;
const { min, max } = LIMITS.textScale;

/** The sample follows the finger, and the rest of the app follows when it lifts. */
export const TextSize = observer(function TextSize() {
  const { t } = useTranslation("shell");
  const device = useDevice();
  const profile = useProfile();
  const { id, displayName, avatarUrl } = profile.user;
  const [tried, setTried] = useState<number>();
  const scale = tried ?? device.appearance.textScale;
  const choose = (value: number) => {
    setTried(undefined);
    device
      .chooseAppearance({ textScale: Number(value.toFixed(1)) })
      .catch(toast.failure);
  };

  return (
    <Section
      title={t("appearance.textSize")}
      action={
        <Text weight="medium" tone="brand">
          {formatPercent(scale)}
        </Text>
      }
    >
      <Card p={0} gap={0}>
        <Row p={1} gap={1}>
          <IconButton
            size="sm"
            icon={MinusIcon}
            label={t("appearance.smaller")}
            disabled={scale <= min}
            onPress={() => choose(scale - STEP)}
          />
          <Column flex>
            <Slider
              label={t("appearance.textSize")}
              min={min}
              max={max}
              step={STEP}
              value={scale}
              valueText={formatPercent(scale)}
              onChange={setTried}
              onCommit={choose}
            />
          </Column>
          <IconButton
            size="sm"
            icon={PlusIcon}
            label={t("appearance.larger")}
            disabled={scale >= max}
            onPress={() => choose(scale + STEP)}
          />
        </Row>
        <Divider />
        <ThemeProvider theme={{ textScale: scale }}>
          <Row align="start" p={4} gap={3}>
            <Avatar
              id={id}
              name={displayName}
              uri={profile.addressOf(avatarUrl)}
              size={40}
            />
            <Column flex>
              <Text weight="semibold">{displayName}</Text>
              <Text>{t("appearance.sample")}</Text>
            </Column>
          </Row>
        </ThemeProvider>
      </Card>
    </Section>
  );
});
