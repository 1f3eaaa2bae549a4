import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView} from 'react-native';
import {useDebounce} from 'use-debounce';

import {Banner} from '@/components/Banner';
import {Screen} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {MAX_SEARCH_LENGTH, prepareSearchText} from '@/domain/searchText';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {StackScreenProps} from '@/navigation/routes';

import {RecentSearchList} from './components/RecentSearchList';
import {SearchContent} from './components/SearchContent';
import {SearchField} from './components/SearchField';
import {useRecentSearches} from './hooks/useRecentSearches';

const DEBOUNCE_MS = 200;

export function UnifiedSearchScreen({route}: StackScreenProps<'UnifiedSearch'>): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {searches, recordSearch} = useRecentSearches();
  const isChoosingHome = route.params?.purpose === 'home';

  // The field keeps the raw input: writing normalized text back would break Hangul composition.
  const [input, setInput] = useState('');
  const searchText = prepareSearchText(input);
  const isTooLong = [...searchText].length > MAX_SEARCH_LENGTH;
  const validText = isTooLong ? '' : searchText;
  const [debouncedText] = useDebounce(validText, DEBOUNCE_MS);

  function renderContent(): ReactNode {
    if (isOnline && validText !== '' && debouncedText !== '') {
      return <SearchContent searchText={debouncedText} isChoosingHome={isChoosingHome} />;
    }
    if (searches.length > 0) {
      return <RecentSearchList onSelect={setInput} />;
    }
    return (
      <StateMessage
        icon={Search}
        title={t(isChoosingHome ? 'search.homeIntroTitle' : 'search.introTitle')}
        description={t(isChoosingHome ? 'search.homeIntroHint' : 'search.introHint')}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Screen>
        <SearchField
          value={input}
          placeholder={t(isChoosingHome ? 'search.homePlaceholder' : 'search.placeholder')}
          onChange={setInput}
          onSubmit={() => validText !== '' && recordSearch(validText)}
        />
        {!isOnline && <Banner icon={WifiOff} message={t('search.offline')} />}
        {isTooLong && (
          <Banner icon={CircleAlert} message={t('search.tooLong', {count: MAX_SEARCH_LENGTH})} />
        )}
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}
