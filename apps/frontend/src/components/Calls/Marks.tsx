import type { Participant } from "@bandstand/protocol";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import { useTranslation } from "../../i18n";
import { Icon, type Tone } from "../../ui";

export const MARK = { size: 14, weight: "fill" } as const;

/** Says that someone cannot be heard, or cannot hear. */
export function SoundMarks({
  participant: { audio, deafened, silenced, maySpeak },
  tone,
}: {
  participant: Participant;
  tone: Tone;
}) {
  const { t } = useTranslation("calls");
  const why = silenced ? "silenced" : maySpeak ? "muted" : "listening";
  return (
    <>
      {!audio && (
        <Icon
          {...MARK}
          glyph={MicrophoneSlashIcon}
          label={t(`marks.${why}`)}
          tone={silenced && tone !== "onMedia" ? "danger" : tone}
        />
      )}
      {deafened && (
        <Icon
          {...MARK}
          glyph={SpeakerSlashIcon}
          label={t("marks.deafened")}
          tone={tone}
        />
      )}
    </>
  );
}
