/** A phone reads barcodes natively, so there is nothing to prepare. */
export function prepareBarcodeReader() {}
