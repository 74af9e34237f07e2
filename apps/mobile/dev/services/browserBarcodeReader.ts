import { prepareZXingModule } from "barcode-detector";
import readerUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** In a browser expo-camera reads barcodes with ZXing, which would otherwise load from a CDN. */
export function prepareBarcodeReader() {
  prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
}
