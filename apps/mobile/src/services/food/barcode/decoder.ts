/** Android and iOS decode barcodes natively, so there is nothing to load. */
export async function loadBarcodeDecoder(): Promise<void> {}
