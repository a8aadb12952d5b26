import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";

const hasOwnDecoder = "BarcodeDetector" in globalThis;
const overrides = { locateFile: () => wasmUrl };

/** Loads the decoder from our own server. Left alone, expo-camera fetches it from a CDN. */
export async function loadDecoder(): Promise<void> {
  if (hasOwnDecoder) return;
  const { prepareZXingModule, purgeZXingModule } = await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // A failed load would be remembered, and Retry would never fetch again.
    purgeZXingModule();
    throw error;
  }
}
