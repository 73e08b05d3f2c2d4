import { prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, expo-camera fetches the decoder from a CDN.
const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

export function prepareQrDecoder() {
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
    // Forgets the failed download, so that the next scan tries again.
    purgeZXingModule();
    prepareZXingModule({ overrides });
  });
}
