import {type ComponentRef, type ReactNode, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';

import {classifySourceUrl} from '@/domain/sourceUrl';
import {useAndroidBack} from '@/hooks/useAndroidBack';

import type {WebPageViewProps} from '../types';

export function NativeWebPageView({
  url,
  onLinkRequest,
  onUrlChange,
  onProgress,
  onError,
}: WebPageViewProps): ReactNode {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const [uri, setUri] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);
  useAndroidBack(canGoBack, () => webViewRef.current?.goBack());

  return (
    <WebView
      ref={webViewRef}
      source={{uri}}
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
          setUri(targetUrl);
        }
      }}
      onNavigationStateChange={state => {
        setCanGoBack(state.canGoBack);
        if (classifySourceUrl(state.url) === 'page') {
          onUrlChange(state.url);
        }
      }}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
