import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const props = { onReturn: jest.fn(), onError: jest.fn() };
  render(
    <NativeWebView
      {...props}
      url="https://pay.test/order"
      accessibilityLabel="Payment"
    />,
  );
  return { ...props, webView: screen.root.props };
}

beforeEach(() => {
  Linking.openURL.mockResolvedValue(true);
});

test.each([
  ['https://bank.test/challenge', true],
  ['about:blank', true],
  ['corsia://payment-return', false],
  ['revolut://pay', false],
])('loads %s in the page: %s', (url, isLoaded) => {
  expect(renderWebView().webView.onShouldStartLoadWithRequest({ url })).toBe(
    isLoaded,
  );
});

test('reports a return from the page', () => {
  const { webView, onReturn } = renderWebView();

  webView.onShouldStartLoadWithRequest({ url: 'corsia://payment-return' });

  expect(onReturn).toHaveBeenCalledWith('corsia://payment-return');
});

test('reports a return from a banking app', () => {
  const { onReturn } = renderWebView();
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'corsia://payment-return' });

  expect(onReturn).toHaveBeenCalledWith('corsia://payment-return');
});

test('opens a banking app', () => {
  renderWebView().webView.onShouldStartLoadWithRequest({
    url: 'revolut://pay',
  });

  expect(Linking.openURL).toHaveBeenLastCalledWith('revolut://pay');
});

test('keeps the page when the banking app is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  const { webView, onError } = renderWebView();

  await act(async () =>
    webView.onShouldStartLoadWithRequest({ url: 'revolut://pay' }),
  );

  expect(onError).not.toHaveBeenCalled();
});

test('reports a network failure', () => {
  const { webView, onError } = renderWebView();

  webView.onError({ nativeEvent: { code: -1009 } });

  expect(onError).toHaveBeenCalledWith(
    new Error('Page load failed with code -1009'),
  );
});

test('reports an error status', () => {
  const { webView, onError } = renderWebView();

  webView.onHttpError({ nativeEvent: { statusCode: 503 } });

  expect(onError).toHaveBeenCalledWith(
    new Error('Page load failed with HTTP status 503'),
  );
});
