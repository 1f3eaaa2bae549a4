import {clsx} from 'clsx';
import {type ReactNode, useRef} from 'react';
import {type LayoutChangeEvent, Pressable, ScrollView, View} from 'react-native';

import type {Province} from '@/domain/regionTree';

import {AppText} from '../AppText';

const MAX_ROW_COUNT_ABOVE_SELECTION = 5;

interface ProvinceColumnProps {
  provinces: Province[];
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function ProvinceColumn({
  provinces,
  selectedCode,
  onSelect,
}: ProvinceColumnProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - MAX_ROW_COUNT_ABOVE_SELECTION * layout.height);
    scrollRef.current?.scrollTo({y, animated: false});
  }

  return (
    <View className="bg-muted">
      <ScrollView ref={scrollRef} role="tablist" showsVerticalScrollIndicator={false}>
        {provinces.map(({region: {code}, shortName}) => {
          const isSelected = code === selectedCode;
          return (
            <Pressable
              key={code}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(code)}
              onLayout={event => isSelected && scrollToRow(event)}
              className={clsx(
                'min-h-12 justify-center px-gutter py-2 active:opacity-60',
                isSelected && 'bg-surface',
              )}>
              {isSelected && (
                <View className="absolute inset-y-3 left-0 w-[3px] rounded-r-full bg-primary" />
              )}
              <AppText
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'foreground' : 'secondary'}>
                {shortName}
              </AppText>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
