import {useSetAtom} from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {confirmationAtom} from '@/atoms/confirmation';
import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {classifySourceUrl} from '@/domain/sourceUrl';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useServices} from '@/services/ServicesContext';

import {useOpenInBrowser} from '../hooks/useOpenInBrowser';

// Makes the bar visible before the first progress event.
const INITIAL_PROGRESS = 0.1;

interface SourcePageProps {
  url: string;
  onUrlChange: (url: string) => void;
  /** Offered when the page fails to load. */
  browserButton: ReactNode;
}

export function SourcePage({url, onUrlChange, browserButton}: SourcePageProps): ReactNode {
  const {t} = useTranslation();
  const {WebPageView} = useServices();
  const {bottom} = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const openInBrowser = useOpenInBrowser();
  const requestConfirmation = useSetAtom(confirmationAtom);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasFailed, setHasFailed] = useState(false);

  function offerBrowser(kind: 'insecure' | 'document', linkUrl: string): void {
    requestConfirmation({
      title: t(`browser.${kind}.title`),
      message: t(`browser.${kind}.description`),
      confirmLabel: t('browser.openExternally'),
      onConfirm: () => openInBrowser(linkUrl),
    });
  }

  function handleDownload(downloadUrl: string): void {
    setProgress(1);
    offerBrowser('document', downloadUrl);
  }

  function handleLinkRequest(linkUrl: string): boolean {
    const kind = classifySourceUrl(linkUrl);
    if (kind === 'insecure' || kind === 'document') {
      offerBrowser(kind, linkUrl);
    }
    return kind === 'page';
  }

  function reloadPage(): void {
    setProgress(INITIAL_PROGRESS);
    setHasFailed(false);
  }

  if (hasFailed) {
    const message = isOnline
      ? {icon: CloudAlert, title: t('browser.loadFailed'), description: t('browser.loadFailedHint')}
      : {icon: WifiOff, title: t('common.state.offline'), description: t('browser.offlineHint')};
    return (
      <StateMessage {...message}>
        <Button label={t('common.action.retry')} onPress={reloadPage} />
        {browserButton}
      </StateMessage>
    );
  }
  return (
    <View className="flex-1" style={{paddingBottom: bottom}}>
      <WebPageView
        url={url}
        onLinkRequest={handleLinkRequest}
        onDownload={handleDownload}
        onUrlChange={onUrlChange}
        onProgress={setProgress}
        onError={() => setHasFailed(true)}
      />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.state.loading')}
          className="absolute h-0.5 bg-primary"
          style={{width: `${progress * 100}%`}}
        />
      )}
    </View>
  );
}
