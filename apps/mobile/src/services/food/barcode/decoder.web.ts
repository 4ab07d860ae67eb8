import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** One object for every call: the library compares overrides to decide whether to load again. */
const overrides = { locateFile: (): string => Asset.fromModule(decoderAsset).uri };

/** Loads expo-camera's WebAssembly decoder from the app's own assets instead of its default CDN. */
export async function loadBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise cache the rejection.
    purgeZXingModule();
    throw error;
  }
}
