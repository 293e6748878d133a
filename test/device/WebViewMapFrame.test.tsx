import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { WebViewMapFrame } from '@/device/WebViewMapFrame';

// Only the native half is replaced, so the library's own defaults and checks run.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({ shouldStartLoadWithLockIdentifier: jest.fn() }));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: { postMessage: jest.fn() },
}));

const BASE_URL = 'https://api.stillgrass.example';
const nativeView = () => screen.getByLabelText('Map');

function renderFrame() {
  const frame = { ref: createRef(), onMessage: jest.fn() };
  render(<WebViewMapFrame {...frame} html="<p>page</p>" baseUrl={BASE_URL} label="Map" />);
  return frame;
}

beforeEach(() => jest.clearAllMocks());

test('the tile server gets a Referer and the app’s name, and its tiles are cached', () => {
  renderFrame();

  expect(nativeView().props).toMatchObject({
    newSource: { html: '<p>page</p>', baseUrl: BASE_URL },
    applicationNameForUserAgent: expect.stringContaining('Stillgrass'),
    cacheEnabled: true,
  });
});

test('messages travel both ways', () => {
  const { ref, onMessage } = renderFrame();

  fireEvent(nativeView(), 'message', { nativeEvent: { data: 'from the page' } });
  ref.current.send('from the app');

  expect(onMessage).toHaveBeenCalledWith('from the page');
  expect(Commands.postMessage).toHaveBeenCalledWith(expect.anything(), 'from the app');
});

test.each([
  [`${BASE_URL}/`, true],
  ['about:blank', true],
  [`${BASE_URL}.elsewhere.example/`, false],
  ['tel:112', false],
])('loading %s is allowed: %s', (url, isAllowed) => {
  renderFrame();

  fireEvent(nativeView(), 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 7 } });

  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('after %s, messages go to a new WebView', (death) => {
  const { ref } = renderFrame();
  ref.current.send('before');

  fireEvent(nativeView(), death, { nativeEvent: {} });
  ref.current.send('after');

  const [[dead], [alive]] = Commands.postMessage.mock.calls;
  expect(alive === dead).toBe(false);
});
