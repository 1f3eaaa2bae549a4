import {type ReactNode, useEffect, useEffectEvent} from 'react';

import type {WebPageViewProps} from '@/services/types';

import {getDeviceState} from './device';

export function FramePageView({url, onProgress, onError}: WebPageViewProps): ReactNode {
  const {isOnline, server} = getDeviceState();
  const isReachable = isOnline && server !== 'error';
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    if (isReachable) {
      // An iframe fires no error event, so a separate request detects an unreachable `url`.
      fetch(url, {method: 'HEAD', mode: 'no-cors'}).catch(() => reportFailure());
    } else {
      reportFailure();
    }
  }, [isReachable, url]);

  return (
    isReachable && (
      <iframe title={url} src={url} style={{flex: 1, border: 0}} onLoad={() => onProgress(1)} />
    )
  );
}
