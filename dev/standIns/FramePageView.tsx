import {type ReactNode, useEffect} from 'react';

import type {WebPageViewProps} from '@/services/types';

import {getDeviceState} from './device';

export function FramePageView({url, onProgress, onError}: WebPageViewProps): ReactNode {
  const {isOnline, server} = getDeviceState();
  const isReachable = isOnline && server !== 'error';

  useEffect(() => {
    if (!isReachable) {
      onError();
    }
  }, [isReachable, onError]);

  return (
    isReachable && (
      <iframe title={url} src={url} style={{flex: 1, border: 0}} onLoad={() => onProgress(1)} />
    )
  );
}
