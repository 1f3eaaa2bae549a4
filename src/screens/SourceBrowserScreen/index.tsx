import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {BackButton} from '@/components/BackButton';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {classifySourceUrl, getHostName} from '@/domain/sourceUrl';
import type {StackScreenProps} from '@/navigation/routes';

import {SourcePage} from './components/SourcePage';
import {useOpenInBrowser} from './hooks/useOpenInBrowser';

const ICON_BY_URL_KIND = {insecure: LockOpen, document: FileText, blocked: Ban};

export function SourceBrowserScreen({route}: StackScreenProps<'SourceBrowser'>): ReactNode {
  const {t} = useTranslation();
  const openInBrowser = useOpenInBrowser();
  const {url, title} = route.params;
  const [currentUrl, setCurrentUrl] = useState(url);
  const kind = classifySourceUrl(url);
  const browserAction = {
    label: t('browser.openExternally'),
    icon: ExternalLink,
    onPress: () => openInBrowser(currentUrl),
  };
  return (
    <Screen>
      <View className="min-h-button flex-row items-center border-b border-border px-1.5">
        <BackButton />
        <View className="flex-1 pr-2">
          <AppText role="heading" weight="semibold" numberOfLines={1}>
            {title}
          </AppText>
          <AppText
            variant="badge"
            weight="regular"
            color="secondary"
            numberOfLines={1}
            ellipsizeMode="head">
            {getHostName(currentUrl)}
          </AppText>
        </View>
        {kind === 'page' && <IconButton {...browserAction} />}
      </View>
      {kind === 'page' ? (
        <SourcePage
          url={url}
          onUrlChange={setCurrentUrl}
          browserButton={<Button variant="secondary" {...browserAction} />}
        />
      ) : (
        <StateMessage
          icon={ICON_BY_URL_KIND[kind]}
          title={t(`browser.${kind}.title`)}
          description={t(`browser.${kind}.description`)}>
          {kind !== 'blocked' && <Button {...browserAction} />}
        </StateMessage>
      )}
    </Screen>
  );
}
