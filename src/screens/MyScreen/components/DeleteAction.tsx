import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useTheme} from '@/theme/ThemeProvider';

interface DeleteActionProps {
  translation: SharedValue<number>;
  /** Receives the leftward distance, because Swipeable passes `translation` only to its actions. */
  swipeDistance: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which get the row's own delete action instead. */
export function DeleteAction({translation, swipeDistance, onPress}: DeleteActionProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useAnimatedReaction(
    () => Math.max(0, -translation.get()),
    distance => swipeDistance.set(distance),
  );
  const widthStyle = useAnimatedStyle(() => ({width: swipeDistance.get()}));
  return (
    <View aria-hidden>
      <Animated.View
        style={[
          {position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: colors.danger},
          widthStyle,
        ]}
      />
      <Pressable
        testID="delete-action"
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-1 px-4 active:opacity-70">
        <Icon icon={Trash2} size={17} color="on-primary" />
        <AppText variant="label" color="on-primary">
          {t('my.favorites.delete')}
        </AppText>
      </Pressable>
    </View>
  );
}
