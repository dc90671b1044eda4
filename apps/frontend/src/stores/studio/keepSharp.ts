/** Far above a call's, since the picture never leaves the local network. */
const MAX_BITS_PER_SEC = 10_000_000;

/** Left alone, a sender shrinks its picture until it has measured the link. */
export async function keepSharp(video: RTCRtpSender): Promise<void> {
  const parameters = video.getParameters();
  parameters.degradationPreference = "maintain-resolution";
  for (const each of parameters.encodings) each.maxBitrate = MAX_BITS_PER_SEC;
  await video.setParameters(parameters);
}
