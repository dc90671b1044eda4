import { offline } from "../stores/files/offline";

const HEIF = /^image\/hei[cf]/;

/** Only Safari reads HEIC, so this loads a decoder of 2 MB when one is picked. */
async function decodeHeif(blob: Blob): Promise<ImageBitmap> {
  const { default: load } =
    await import("libheif-js/libheif-wasm/libheif-bundle.mjs").catch(offline);
  const { HeifDecoder } = await load();
  const images = new HeifDecoder().decode(
    new Uint8Array(await blob.arrayBuffer()),
  );
  const image = images.find((each) => each.is_primary()) ?? images[0];
  if (!image) throw new Error("The HEIF file holds no picture.");

  const blank = new ImageData(image.get_width(), image.get_height());
  const pixels = await new Promise<ImageData | null>((resolve) =>
    image.display(blank, resolve),
  );
  if (!pixels) throw new Error("The HEIF picture is damaged.");
  return createImageBitmap(pixels);
}

/** Upright, whatever its EXIF orientation. */
export function decodeImage(blob: Blob, mime: string): Promise<ImageBitmap> {
  return HEIF.test(mime) ? decodeHeif(blob) : createImageBitmap(blob);
}
