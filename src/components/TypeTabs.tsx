import {clsx} from 'clsx';
import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';

import {PROJECT_TYPES} from '@/domain/classification';
import type {Project, ProjectType} from '@/domain/types';

import {AppText} from './AppText';

const TAB_TYPES = [null, ...PROJECT_TYPES];

interface TypeTabsProps {
  projects: Project[];
  /** Null is the tab of all types. */
  selectedType: ProjectType | null;
  onSelect: (type: ProjectType | null) => void;
}

export function TypeTabs({projects, selectedType, onSelect}: TypeTabsProps): ReactNode {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  // Long labels overflow the screen. Scrolling in proportion keeps the selected tab visible.
  useEffect(() => {
    const scrollRatio = TAB_TYPES.indexOf(selectedType) / (TAB_TYPES.length - 1);
    scrollRef.current?.scrollTo({x: (contentWidth - viewportWidth) * scrollRatio, animated: false});
  }, [selectedType, contentWidth, viewportWidth]);

  return (
    <View className="bg-surface">
      <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        contentContainerClassName="grow justify-between px-3">
        {TAB_TYPES.map(type => {
          const isSelected = type === selectedType;
          const name = t(type ? `project.type.${type}` : 'project.allTypes');
          const count = projects.filter(project => !type || project.type === type).length;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(type)}
              className="min-h-12 min-w-touch items-center justify-center px-2 active:opacity-60">
              <AppText
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'foreground' : 'secondary'}>
                {`${name} ${count}`}
              </AppText>
              <View
                className={clsx(
                  'absolute inset-x-2 bottom-0 h-0.5 bg-primary',
                  !isSelected && 'opacity-0',
                )}
              />
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
