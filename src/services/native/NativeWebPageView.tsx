import {type ComponentRef, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WebView} from 'react-native-webview';

import {classifySourceUrl} from '@/domain/sourceUrl';
import {useAndroidBack} from '@/hooks/useAndroidBack';

import type {WebPageViewProps} from '../types';

export function NativeWebPageView({
  url,
  onLinkRequest,
  onDownload,
  onUrlChange,
  onProgress,
  onError,
}: WebPageViewProps): ReactNode {
  const {t} = useTranslation();
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useAndroidBack(canGoBack, () => webViewRef.current?.goBack());

  return (
    <WebView
      ref={webViewRef}
      source={{uri: url}}
      incognito
      allowsBackForwardNavigationGestures
      // An address outside this list would go straight to Linking, past the scheme check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        // Android leaves `isTopFrame` undefined.
        request.isTopFrame === false
          ? classifySourceUrl(request.url) !== 'blocked'
          : onLinkRequest(request.url)
      }
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (onLinkRequest(targetUrl)) {
          // A new `source` would load nothing when the same link is opened a second time.
          webViewRef.current?.injectJavaScript(
            `location.assign(${JSON.stringify(targetUrl)}); true;`,
          );
        }
      }}
      onNavigationStateChange={state => {
        setCanGoBack(state.canGoBack);
        if (classifySourceUrl(state.url) === 'page') {
          onUrlChange(state.url);
        }
      }}
      // iOS reports a response that it cannot display. Android saves it and shows these messages.
      onFileDownload={event => onDownload(event.nativeEvent.downloadUrl)}
      downloadingMessage={t('browser.downloading')}
      lackPermissionToDownloadMessage={t('browser.downloadFailed')}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
