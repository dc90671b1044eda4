import { Asset } from "expo-asset";
import wasm from "zxing-wasm/reader/zxing_reader.wasm";

// One object, since the library loads afresh whenever it is given different overrides.
const overrides = { locateFile: () => Asset.fromModule(wasm).uri };

/** expo-camera reads codes with this library, which would otherwise fetch its WebAssembly from a CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides, fireImmediately: true });
}
