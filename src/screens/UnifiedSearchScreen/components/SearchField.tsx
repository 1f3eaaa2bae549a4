import CircleX from 'lucide-react-native/icons/circle-x';
import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput, View} from 'react-native';

import {BackButton} from '@/components/BackButton';
import {Icon} from '@/components/Icon';
import {useTheme} from '@/theme/ThemeProvider';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function SearchField({value, placeholder, onChange, onSubmit}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const {colors, colorScheme} = useTheme();
  const inputRef = useRef<TextInput>(null);
  return (
    <View className="flex-row items-center pb-2 pl-1.5 pr-4 pt-0.5">
      <BackButton />
      <View className="flex-1 flex-row items-center rounded-field bg-muted">
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={placeholder}
          // A line height would shift the text off center on iOS.
          className="min-h-touch min-w-0 flex-1 py-0 pl-3.5 font-medium text-[16px] text-foreground"
          value={value}
          placeholder={placeholder}
          placeholderTextColor={colors.secondary}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={colorScheme}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
        {value !== '' && (
          <Pressable
            role="button"
            aria-label={t('search.clear')}
            className="size-touch items-center justify-center active:opacity-60"
            onPress={() => {
              onChange('');
              inputRef.current?.focus();
            }}>
            <Icon icon={CircleX} size={18} color="secondary" />
          </Pressable>
        )}
      </View>
    </View>
  );
}
