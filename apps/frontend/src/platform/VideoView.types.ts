export interface VideoViewProps {
  track: MediaStreamTrack;
  /** Spoken. */
  label: string;
  fit?: "cover" | "contain";
  mirror?: boolean;
  /** It lies over another video, which Android has to be told. */
  onTop?: boolean;
}
