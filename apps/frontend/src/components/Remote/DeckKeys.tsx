import type { DeckAction, DeckState } from "@bandstand/protocol";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { FilmSlateIcon } from "phosphor-react-native/src/icons/FilmSlate";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { RecordIcon } from "phosphor-react-native/src/icons/Record";
import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { Children, useState, type ReactNode } from "react";
import { useTranslation } from "../../i18n";
import {
  Column,
  feel,
  type Glyph,
  Icon,
  type Intent,
  Row,
  Spinner,
  Tappable,
  type TappableProps,
  Text,
  toast,
  useTheme,
} from "../../ui";
import { RecordingTime } from "./RecordingTime";

const LEAST_KEY_WIDTH_PT = 145;
const KEY_HEIGHT_PT = 104;
/** Large text gets wider keys, with the icon beside it, so that it wraps between words. */
const LEAST_WIDE_KEY_WIDTH_PT = 290;
const WIDE_KEY_HEIGHT_PT = 68;

interface KeyProps extends Pick<TappableProps, "disabled" | "selected"> {
  label: string;
  icon: Glyph;
  /** Fills it, while what it stands for is on. */
  lit?: Intent | false;
  detail?: (ink: string) => ReactNode;
  onPress: () => Promise<unknown>;
}

function Key({ label, icon, lit, detail, onPress, ...rest }: KeyProps) {
  const { colors, intents, largeText } = useTheme();
  const [waiting, setWaiting] = useState(0);
  // A greyed deck shows no colour, since what it last heard may no longer be true.
  const glow = lit && !rest.disabled ? intents[lit] : undefined;
  const ink = glow?.on ?? colors.text;
  const press = () => {
    feel("tick");
    setWaiting((count) => count + 1);
    return onPress().finally(() => setWaiting((count) => count - 1));
  };
  return (
    <Tappable
      grow
      center
      row={largeText}
      gap={largeText ? 3 : 2}
      p={3}
      minHeight={largeText ? WIDE_KEY_HEIGHT_PT : KEY_HEIGHT_PT}
      radius="xl"
      bordered
      fill={glow?.fill ?? colors.card}
      ink={ink}
      label={label}
      aria-busy={waiting > 0}
      onPress={press}
      {...rest}
    >
      <Column center minHeight={32}>
        {waiting > 0 ? (
          <Spinner color={ink} />
        ) : (
          <Icon glyph={icon} size={28} color={glow?.on ?? colors.secondary} />
        )}
      </Column>
      <Column shrink align="center" maxWidth="100%">
        <Text
          weight="semibold"
          align="center"
          color={ink}
          style={{ maxWidth: "100%" }}
        >
          {label}
        </Text>
        {detail?.(ink)}
      </Column>
    </Tappable>
  );
}

function Bank({ title, children }: { title: string; children: ReactNode }) {
  const { largeText } = useTheme();
  const [width, setWidth] = useState(LEAST_WIDE_KEY_WIDTH_PT);
  const least = largeText ? LEAST_WIDE_KEY_WIDTH_PT : LEAST_KEY_WIDTH_PT;
  const columns = Math.max(1, Math.floor(width / least));
  return (
    <Column role="group" aria-label={title} gap={2}>
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Row
        wrap
        align="stretch"
        style={{ margin: -6 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {Children.map(children, (key) => (
          <Column width={`${100 / columns}%`} p={1.5}>
            {key}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface Props {
  deck: DeckState | undefined;
  disabled: boolean;
  now: () => number;
  onPress: (action: DeckAction) => Promise<void>;
}

/** Draws only what the desktop has reported, never what a press hopes for. */
export function DeckKeys({ deck, disabled, now, onPress }: Props) {
  const { t } = useTranslation("studio");
  const { scenes = [], activeSceneId, isMuted, isBuffering } = deck ?? {};
  const since = deck?.recordingSince ?? null;
  const isRecording = since !== null;
  return (
    <Column gap={5}>
      <Bank title={t("deck.controls")}>
        <Key
          disabled={disabled}
          label={t(isMuted ? "action.unmute" : "action.mute")}
          icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
          lit={isMuted && "danger"}
          onPress={() => onPress({ kind: "mute", on: !isMuted })}
        />
        <Key
          disabled={disabled}
          label={t(isRecording ? "action.stopRecording" : "action.record")}
          icon={isRecording ? StopIcon : RecordIcon}
          lit={isRecording && "danger"}
          detail={(ink) =>
            isRecording &&
            !disabled && (
              <RecordingTime
                since={since}
                now={now}
                variant="small"
                color={ink}
              />
            )
          }
          onPress={() => onPress({ kind: "record", on: !isRecording })}
        />
        <Key
          disabled={disabled}
          label={t("action.clip")}
          icon={ScissorsIcon}
          onPress={() =>
            onPress({ kind: "clip" }).then(() =>
              toast.success(t("takes.clipSaved")),
            )
          }
        />
        <Key
          disabled={disabled}
          label={t(isBuffering ? "action.stopBuffer" : "action.startBuffer")}
          icon={ClockCounterClockwiseIcon}
          lit={isBuffering && "success"}
          onPress={() => onPress({ kind: "buffer", on: !isBuffering })}
        />
      </Bank>
      {scenes.length > 0 && (
        <Bank title={t("scenes.title")}>
          {scenes.map(({ id, name }) => (
            <Key
              key={id}
              disabled={disabled}
              label={name}
              icon={FilmSlateIcon}
              selected={id === activeSceneId && !disabled}
              lit={id === activeSceneId && "brand"}
              onPress={() => onPress({ kind: "scene", sceneId: id })}
            />
          ))}
        </Bank>
      )}
    </Column>
  );
}
