import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Dimensions, Linking, Platform } from 'react-native';
import { ThemeScope, themes } from '@/ui';
import { SummaryView } from '.';

const mockToast = jest.fn();
jest.mock('@/ui/components/toast', () => ({ showToast: (...args) => mockToast(...args) }));

const { shouldStartLoadWithLockIdentifier: answerNative } = jest.requireMock(
  '../../../node_modules/react-native-webview/lib/NativeRNCWebViewModule',
).default;

const nativeView = () => screen.getByLabelText('Class summary');
const page = () => nativeView().props.newSource.html;

/** Sends an event as the native view does, through the library's own JavaScript. */
async function emit(name, nativeEvent) {
  const event = { nativeEvent, persist() {}, isDefaultPrevented: () => false };
  await act(async () => nativeView().props[name](event));
}

async function mayLoad(url) {
  await emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  return answerNative.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
});

test('shows the summary with scripts, new windows and fetching off', async () => {
  await render(<SummaryView html="<p>Costs $& and $1</p>" />);
  expect(page()).toContain('<body><p>Costs $& and $1</p></body>');
  expect(page()).toContain("default-src 'none'");
  expect(nativeView().props).toMatchObject({
    javaScriptEnabled: false,
    setSupportMultipleWindows: false,
    textZoom: 100,
  });
});

test('follows the theme and the text size', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });
  await render(
    <ThemeScope scheme="dark">
      <SummaryView html="<p>Read</p>" />
    </ThemeScope>,
  );
  expect(page()).toContain(`background: ${themes.dark.colors.card}`);
  expect(page()).toContain('font: 24px');
});

test('loads only its own page, and hands only web and mail links to the system', async () => {
  await render(<SummaryView html="<p>Read</p>" />);
  expect(await mayLoad('about:blank')).toBe(true);
  const links = ['https://college.test/a', 'mailto:a@college.test'];
  for (const url of [...links, 'tel:1', 'intent://x', 'file:///a', 'lectern://profile']) {
    expect(await mayLoad(url)).toBe(false);
  }
  expect(Linking.openURL.mock.calls.flat()).toEqual(links);
});

test('says so when no app opens a link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity'));
  await render(<SummaryView html="<p>Read</p>" />);
  await mayLoad('mailto:a@college.test');
  expect(mockToast).toHaveBeenCalledWith(expect.stringMatching(/open that link/), { error: true });
});

test.each([
  ['onLoadingStart', { url: 'https://college.test/a' }],
  ['onLoadingError', { url: 'https://college.test/a', code: -2, description: 'Offline' }],
  [Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {}],
])('starts the view afresh after %s takes the summary away', async (name, event) => {
  await render(<SummaryView html="<p>Read</p>" />);
  const first = nativeView();
  await emit('onLoadingFinish', { url: 'about:blank' });
  expect(nativeView() === first).toBe(true);

  await emit(name, event);
  expect(nativeView() === first).toBe(false);
  expect(screen.queryByText('Error loading page')).toBeNull();
});

test('carries the maths font only when there are formulas', async () => {
  const font = new File(Paths.document, 'font.woff2');
  await font.write('FONT');
  const asset = { downloadAsync: async () => ({ localUri: font.uri }) };
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce(asset);

  await render(<SummaryView html="<math><mi>x</mi></math>" />);
  await waitFor(() => expect(page()).toContain('data:font/woff2;base64,Rk9OVA=='));
  await screen.rerender(<SummaryView html="<p>Read</p>" />);
  expect(page()).not.toContain('@font-face');
});

test('says when a class has no summary', async () => {
  await render(<SummaryView html="" />);
  expect(screen.getByText('No summary')).toBeOnTheScreen();
});
