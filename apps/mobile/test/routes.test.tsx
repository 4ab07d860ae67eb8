import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { PLAN_VIEWS } from '../src/hooks/cooking/planning/usePlanParams';
import { CAPTURE_TABS } from '../src/hooks/diary/capture/useCaptureTabs';
import { openTabPath } from '../src/hooks/platform/common/openTabPath';
import { requestPremium } from '../src/stores/account/premium/paywallStore';
import { requestConfirmation } from '../src/stores/platform/common/dialogStore';
import {
  listUnwrappedStrings,
  RECORD_ID,
  renderApp,
  ROUTE_PATHS,
  stopApp,
  waitForScreen,
} from './renderApp';

// One file holds all native tests, because each file loads the whole app again.
configure({ asyncUtilTimeout: 20_000 });

function expectValidScreen() {
  expect(screen.queryByTestId('crash-screen')).not.toBeOnTheScreen();
  expect(screen.queryByText('Nothing here')).not.toBeOnTheScreen();
  expect(listUnwrappedStrings()).toEqual([]);
}

function listModals() {
  return screen.UNSAFE_queryAllByType('Modal');
}

async function openSheet(buttonName) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  return within(await screen.findByTestId('sheet'));
}

describe('startup', () => {
  afterEach(stopApp);

  test('a signed-out app shows sign-in', async () => {
    await renderApp('/', { isSignedIn: false });
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('an unknown path shows the not-found screen', async () => {
    await renderApp('/unknown-path');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  test("a link with the app's scheme opens its screen above the tabs", async () => {
    expect(await renderApp('/settings')).toHaveTextContent('Settings');
    act(() => router.back());
    expect(await screen.findByTestId('tab-bar')).toBeOnTheScreen();
  });

  test('the water quick action opens its sheet at a cold start', async () => {
    await renderApp('/diary?action=logWater');
    expect(within(await screen.findByTestId('sheet')).getByText('Water')).toBeOnTheScreen();
  });

  test("the share sheet's launch URL opens the tabs", async () => {
    await renderApp('/expo-sharing');
    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
  });
});

describe('routes', () => {
  let homeHeading;

  // The tests share one running app, which restarts only after a crash.
  beforeEach(async () => {
    if (homeHeading && !screen.queryByTestId('crash-screen'))
      return act(async () => openTabPath('/'));
    await stopApp();
    homeHeading = await renderApp('/');
  });
  afterAll(stopApp);

  test.each(ROUTE_PATHS)('%s renders', async (routePath) => {
    act(() => router.navigate(routePath.replace(/\[\w+\]/g, RECORD_ID)));
    expect((await waitForScreen()) === homeHeading).toBe(routePath === '/');
    expectValidScreen();
  });

  test.each([
    ...CAPTURE_TABS.map((tab, index) => [`/add-food?tab=${tab}`, index]),
    ...PLAN_VIEWS.map((view, index) => [`/plan?view=${view}`, index]),
  ])('%s selects segment %i', async (location, index) => {
    act(() => router.navigate(location));
    await waitForScreen();
    await waitFor(() => expect(screen.getAllByRole('tab')[index]).toBeSelected());
    expectValidScreen();
  });
});

describe('sheets', () => {
  afterEach(stopApp);

  test('a sheet accepts text and closes on a close request', async () => {
    await renderApp('/');
    const sheet = await openSheet(/^Water/);
    fireEvent.changeText(sheet.getByLabelText('Another amount'), '330');
    expect(sheet.getByDisplayValue('330')).toBeOnTheScreen();
    expectValidScreen();

    fireEvent(listModals()[0], 'requestClose');
    expect(listModals().length).toBe(0);
  });

  test('a dialog over a sheet shares its modal on iOS, and a close request cancels only the dialog', async () => {
    await renderApp('/');
    await openSheet(/^Water/);
    const answer = requestConfirmation({ title: 'Title', message: 'Message', confirmLabel: 'Yes' });
    await screen.findByTestId('dialog');
    expect(listModals().length).toBe(Platform.OS === 'ios' ? 1 : 2);

    fireEvent(listModals().at(-1), 'requestClose');
    expect(await answer).toBe(false);
    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  test('a sheet is hidden while the paywall covers its screen', async () => {
    await renderApp('/');
    await openSheet(/^Water/);
    void requestPremium('savedRecipes');
    await waitFor(() => expect(listModals().length).toBe(0));

    act(() => router.back());
    expect(await screen.findByTestId('sheet')).toBeOnTheScreen();
  });

  test('the photo source sheet is closed while the system picker is open', async () => {
    const pickPhoto = jest.fn(() => new Promise(() => undefined));
    await renderApp('/recipes/new', { photos: { pickPhoto, takePendingPhoto: async () => null } });
    fireEvent.press((await openSheet(/photo/i)).getByRole('button', { name: /gallery/i }));
    await waitFor(() => expect(pickPhoto).toHaveBeenCalledWith('gallery'));
    expect(listModals().length).toBe(0);
  });

  test("the platform's date picker changes the diary date", async () => {
    await renderApp('/diary');
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    const pickerProps =
      Platform.OS === 'ios'
        ? (await screen.findByTestId('sheet')).findByType('DateTimePicker').props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    act(() => void pickerProps.onValueChange({}, new Date(2020, 1, 3)));
    expect(await screen.findByText('Feb 3, 2020')).toBeOnTheScreen();
  });
});
