export const barcodesMigration = '';
