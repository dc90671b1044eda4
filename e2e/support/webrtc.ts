import type { Locator, Page } from "@playwright/test";
import { findWholeChromium, QUIET_FLAGS } from "./chromium";

/**
 * For `test.use`: a browser with a made-up camera, microphone and screen.
 * With `allowed: "nothing"`, a context has only the `permissions` that it is given.
 */
export function fakeDevices({
  allowed = "everything",
  flags = [],
}: { allowed?: "everything" | "nothing"; flags?: string[] } = {}) {
  const args = [
    ...QUIET_FLAGS,
    "--allow-loopback-in-peer-connection",
    "--use-fake-device-for-media-stream=fps=30,device-count=2",
    allowed === "everything"
      ? "--use-fake-ui-for-media-stream"
      : "--deny-permission-prompts",
    ...flags,
  ];
  return { launchOptions: { executablePath: findWholeChromium(), args } };
}

/** Lets `statsOf` see the connections that the page makes from now on. */
export async function watchConnections(page: Page) {
  const watch = () => {
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.connections.push(this);
      }
    };
  };
  await page.addInitScript(watch);
  await page.evaluate(watch);
}

/** WebRTC's own statistics of one type, over the page's open connections. */
export function statsOf(page: Page, type: RTCStatsType) {
  return page.evaluate(async (type) => {
    const reports = await Promise.all(
      window.connections
        .filter(({ connectionState }) => connectionState !== "closed")
        .map((connection) => connection.getStats()),
    );
    return reports
      .flatMap((report) => [...report.values()])
      .filter((entry) => entry.type === type);
  }, type);
}

/** What a video element has drawn so far. */
export function pictureOf(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => ({
    width: element.videoWidth,
    height: element.videoHeight,
    frames: element.getVideoPlaybackQuality().totalVideoFrames,
  }));
}
