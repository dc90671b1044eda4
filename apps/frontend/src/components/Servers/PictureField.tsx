import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Avatar,
  Button,
  Column,
  Field,
  Icon,
  Row,
  useTheme,
  type AvatarProps,
} from "../../ui";
import { pickPicture } from "../../platform/pickPicture";

const PICTURE_PT = 64;

interface Props extends Pick<AvatarProps, "id" | "name" | "shape"> {
  label: string;
  /** The picture's path on the host. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  error?: string;
  /** Lets a form wait for the upload before it is sent. */
  onBusy?: (isUploading: boolean) => void;
}

/** Picks and uploads an avatar or a server icon. Without one, it shows the initials. */
export function PictureField({
  label,
  value,
  onChange,
  error,
  onBusy,
  ...avatar
}: Props) {
  const { t } = useTranslation(["shell", "common"]);
  const { colors } = useTheme();
  const profile = useProfile();

  async function choose() {
    const picked = await pickPicture();
    if (!picked) return;
    onBusy?.(true);
    try {
      const { url } = await profile.api.uploadPicture(
        {},
        { file: picked.file },
      );
      onChange(url);
    } finally {
      onBusy?.(false);
    }
  }

  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} wrap gap={2}>
        {value || avatar.name.trim() ? (
          <Avatar
            size={PICTURE_PT}
            uri={profile.addressOf(value)}
            {...avatar}
          />
        ) : (
          <Column
            center
            width={PICTURE_PT}
            height={PICTURE_PT}
            radius={avatar.shape === "square" ? "xl" : "full"}
            fill={colors.field}
          >
            <Icon glyph={CameraIcon} size={26} tone="muted" />
          </Column>
        )}
        <Row wrap shrink>
          <Button
            size="sm"
            look="tinted"
            intent="neutral"
            label={t(value ? "picture.change" : "picture.choose")}
            onPress={choose}
          />
          {!!value && (
            <Button
              size="sm"
              look="bare"
              intent="neutral"
              label={t("common:remove")}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Row>
    </Field>
  );
}
