// The package declares its C functions, but not the decoder that its manual describes.
declare module "libheif-js/libheif-wasm/libheif-bundle.mjs" {
  interface HeifImage {
    is_primary: () => boolean;
    get_width: () => number;
    get_height: () => number;
    display: (
      target: ImageData,
      done: (drawn: ImageData | null) => void,
    ) => void;
  }

  interface Libheif {
    HeifDecoder: new () => { decode: (bytes: Uint8Array) => HeifImage[] };
  }

  export default function load(): Libheif | Promise<Libheif>;
}
