import {renderElement} from '@test/render';
import {WebView} from 'react-native-webview';

import {NativeWebPageView} from './NativeWebPageView';

// The library has no Jest mock of its own.
jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

function renderWebView() {
  const onLinkRequest = jest.fn(() => false);
  const listeners = {
    onDownload: jest.fn(),
    onUrlChange: jest.fn(),
    onProgress: jest.fn(),
    onError: jest.fn(),
  };
  renderElement(
    <NativeWebPageView url="https://example.org" onLinkRequest={onLinkRequest} {...listeners} />,
  );
  return {onLinkRequest, webViewProps: (WebView as unknown as jest.Mock).mock.lastCall[0]};
}

it('lets no address bypass the link check through the origin whitelist', () => {
  expect(renderWebView().webViewProps.originWhitelist).toEqual(['*']);
});

it.each([true, false, undefined])('stops another scheme when isTopFrame is %s', isTopFrame => {
  const {webViewProps} = renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({url: 'intent://scan', isTopFrame})).toBe(false);
});

it('checks a link that opens a new window', () => {
  const {webViewProps, onLinkRequest} = renderWebView();

  webViewProps.onOpenWindow({nativeEvent: {targetUrl: 'https://example.org/plan.pdf'}});

  expect(onLinkRequest).toHaveBeenCalledWith('https://example.org/plan.pdf');
});

it('loads an accepted link that opens a new window in the same view', () => {
  const {webViewProps, onLinkRequest} = renderWebView();
  const injectJavaScript = jest.fn();
  webViewProps.ref.current = {injectJavaScript};
  onLinkRequest.mockReturnValue(true);

  webViewProps.onOpenWindow({nativeEvent: {targetUrl: 'https://example.org/2'}});

  expect(injectJavaScript).toHaveBeenCalledWith('location.assign("https://example.org/2"); true;');
});
