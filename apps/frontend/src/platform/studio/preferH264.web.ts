const rankOf = ({ mimeType }: RTCRtpCodec) => Number(mimeType !== "video/H264");

/**
 * For answering a phone's camera. Phones encode H.264 in hardware, and VP8 in
 * software. The other codecs stay, for an end that lacks it.
 */
export function preferH264(connection: RTCPeerConnection): void {
  const codecs = RTCRtpReceiver.getCapabilities("video")?.codecs ?? [];
  connection
    .getTransceivers()
    .find(({ receiver }) => receiver.track.kind === "video")
    ?.setCodecPreferences(codecs.sort((a, b) => rankOf(a) - rankOf(b)));
}
