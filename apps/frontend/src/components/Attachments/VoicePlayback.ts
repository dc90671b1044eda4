import type { AudioPlayer, AudioStatus } from "expo-audio";
import { action, makeObservable, observable } from "mobx";
import { claimAudio, type AudioClaim } from "../../platform/audioSession";
import { offline } from "../../stores/files/offline";

const SPEEDS = [1, 1.5, 2];
const UPDATE_EVERY_MS = 100;
const END_WITHIN_SEC = 0.05;

let sounding: VoicePlayback | undefined;

/** Plays one voice note, and pauses any other. It fetches nothing until asked to play. */
export class VoicePlayback {
  isPlaying = false;
  seconds = 0;
  speed = 1;
  private player: AudioPlayer | undefined;
  private claim: AudioClaim | undefined;

  constructor(
    private readonly locate: () => Promise<string>,
    private readonly onFailure: () => void,
  ) {
    makeObservable<this, "hear">(this, {
      isPlaying: observable,
      seconds: observable,
      speed: observable,
      seek: action,
      changeSpeed: action,
      close: action,
      hear: action,
    });
  }

  async play(): Promise<void> {
    takeTurn(this);
    if (!this.player) {
      const uri = await this.locate();
      const audio = await import("expo-audio").catch(offline);
      if (sounding !== this) return;
      this.player = audio.createAudioPlayer(uri, {
        updateInterval: UPDATE_EVERY_MS,
      });
      this.player.addListener("playbackStatusUpdate", (now) => this.hear(now));
    }
    const { player } = this;
    player.setPlaybackRate(this.speed, "high");
    await player.seekTo(this.seconds);
    if (sounding === this) await this.holdAudio();
    if (sounding === this) player.play();
  }

  pause(): void {
    this.player?.pause();
    this.releaseAudio();
  }

  seek(seconds: number): void {
    this.seconds = seconds;
    if (this.isPlaying) this.player?.seekTo(seconds).catch(this.onFailure);
  }

  changeSpeed(): void {
    this.speed = SPEEDS[SPEEDS.indexOf(this.speed) + 1] ?? 1;
    if (this.isPlaying) this.player?.setPlaybackRate(this.speed, "high");
  }

  close(): void {
    if (sounding === this) takeTurn(undefined);
    this.player?.release();
    this.player = undefined;
    this.isPlaying = false;
    this.releaseAudio();
  }

  private async holdAudio(): Promise<void> {
    this.claim ??= claimAudio("listening");
    try {
      await this.claim.ready;
    } catch (error) {
      this.releaseAudio();
      throw error;
    }
  }

  private releaseAudio(): void {
    this.claim?.release();
    this.claim = undefined;
  }

  private hear(status: AudioStatus): void {
    const { playing, currentTime, duration, didJustFinish, error } = status;
    if (didJustFinish) this.releaseAudio();
    if (error) {
      this.close();
      this.onFailure();
      return;
    }
    const isAtEnd = duration > 0 && currentTime > duration - END_WITHIN_SEC;
    if (playing) this.seconds = currentTime;
    else if (this.isPlaying && isAtEnd) this.seconds = 0;
    this.isPlaying = playing;
  }
}

function takeTurn(next: VoicePlayback | undefined): void {
  if (sounding !== next) sounding?.pause();
  sounding = next;
}
