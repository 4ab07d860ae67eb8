// Fonts are native resources; under Jest they count as loaded.
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

// The real sheet needs native view handles.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Hermes lacks it, so the app's polyfill must take over.
delete Intl.PluralRules;

// The preset's `fetch` resolves every request with an empty body.
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

const consoleMessages: unknown[][] = [];

beforeEach(() => {
  // Background jobs update the stores at any time, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(values));
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
