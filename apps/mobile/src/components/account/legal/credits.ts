/** `key` selects the description and license under `legal:credits`. */
export const CREDIT_GROUPS = [
  {
    group: 'data',
    credits: [
      { key: 'usdaReference', name: 'USDA Standard Reference', url: 'https://fdc.nal.usda.gov' },
      { key: 'foodDataCentral', name: 'USDA FoodData Central', url: 'https://fdc.nal.usda.gov' },
      { key: 'openFoodFacts', name: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
      { key: 'referenceIntakes', name: 'Dietary Reference Intakes', url: null },
      { key: 'catalog', name: 'Tarelka', url: null },
    ],
  },
  {
    group: 'software',
    credits: [
      { key: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter' },
      { key: 'ionicons', name: 'Ionicons', url: 'https://github.com/ionic-team/ionicons' },
      {
        key: 'fluentEmoji',
        name: 'Fluent Emoji',
        url: 'https://github.com/microsoft/fluentui-emoji',
      },
      { key: 'paddleOcr', name: 'PaddleOCR', url: 'https://github.com/PaddlePaddle/PaddleOCR' },
      { key: 'tesseract', name: 'Tesseract', url: 'https://github.com/naptha/tesseract.js' },
      { key: 'pdfJs', name: 'PDF.js', url: 'https://github.com/mozilla/pdf.js' },
    ],
  },
] as const;
