import type { Locator, Page } from "@playwright/test";

const CLOCK_BITS = 16;

/**
 * Gives a page a camera that films a test card: magenta from the front, cyan
 * from the back, and along the top the time in milliseconds as a bar code.
 */
export function filmTestCard(page: Page) {
  return page.evaluate((bits) => {
    const { mediaDevices } = navigator;
    const real = MediaDevices.prototype.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (wanted) => {
      if (!wanted.video) return real(wanted);
      const { width, height, facingMode } = wanted.video;
      const card = Object.assign(document.createElement("canvas"), {
        width,
        height,
      });
      const pen = card.getContext("2d", { alpha: false });
      const stream = card.captureStream();
      const timer = setInterval(() => {
        if (!stream.active) clearInterval(timer);
        pen.fillStyle = facingMode === "user" ? "magenta" : "cyan";
        pen.fillRect(0, 0, width, height);
        const now = Date.now();
        for (let bit = 0; bit < bits; bit++) {
          pen.fillStyle = (now >> bit) & 1 ? "white" : "black";
          pen.fillRect((bit * width) / bits, 0, width / bits, height / 8);
        }
      }, 1000 / 30);
      return stream;
    };
  }, CLOCK_BITS);
}

/** Points a page's camera at a picture, such as another device's QR code. */
export function filmPicture(page: Page, png: Buffer) {
  return page.evaluate(
    async (bytes) => {
      const picture = await createImageBitmap(
        new Blob([Uint8Array.from(bytes)]),
      );
      const view = Object.assign(document.createElement("canvas"), {
        width: 400,
        height: 400,
      });
      navigator.mediaDevices.getUserMedia = async () => view.captureStream();
      setInterval(
        () => view.getContext("2d").drawImage(picture, 0, 0, 400, 400),
        200,
      );
    },
    [...png],
  );
}

/** The nearest plain colour at a point of a video, given in shares of its size. */
export function colourAt(video: Locator, x = 0.5, y = 0.5) {
  return video.evaluate(
    (element: HTMLVideoElement, [x, y]) => {
      const pen = new OffscreenCanvas(1, 1).getContext("2d");
      pen.drawImage(element, -x * element.videoWidth, -y * element.videoHeight);
      const [red, green, blue] = pen.getImageData(0, 0, 1, 1).data;
      const names = "black blue green cyan red magenta yellow white".split(" ");
      return names[4 * +(red > 100) + 2 * +(green > 100) + +(blue > 100)];
    },
    [x, y],
  );
}

/** The median age, in milliseconds, of the test card over a video's next frames, or those that come in time. */
export function delayOf(video: Locator, frames = 15, withinMs = Infinity) {
  return video.evaluate(
    async (element: HTMLVideoElement, [bits, frames, withinMs]) => {
      const [track] = element.srcObject.getVideoTracks();
      const reader = new MediaStreamTrackProcessor({
        track,
      }).readable.getReader();
      const pen = new OffscreenCanvas(bits, 1).getContext("2d", {
        willReadFrequently: true,
      });
      pen.imageSmoothingEnabled = false;
      const ages = [];
      const until = Date.now() + withinMs;
      while (ages.length < frames && Date.now() < until) {
        const { value: frame } = await reader.read();
        const now = Date.now();
        pen.drawImage(
          frame,
          0,
          frame.displayHeight / 16,
          frame.displayWidth,
          1,
          0,
          0,
          bits,
          1,
        );
        frame.close();
        const { data } = pen.getImageData(0, 0, bits, 1);
        let filmedAt = 0;
        for (let bit = 0; bit < bits; bit++)
          filmedAt |= +(data[4 * bit] > 127) << bit;
        ages.push((now - filmedAt) % 2 ** bits);
      }
      await reader.cancel();
      return ages.sort((a, b) => a - b)[ages.length >> 1];
    },
    [CLOCK_BITS, frames, withinMs],
  );
}
