import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {countSubtypes} from '@/domain/distanceFilter';
import type {NearbyProject, ProjectType, Subtype} from '@/domain/types';

import {SubtypeTile} from './SubtypeTile';

interface SubtypeSummaryProps {
  items: NearbyProject[];
  type: ProjectType;
  selectedSubtype: Subtype | null;
  /** Receives null when the selected tile is pressed again. */
  onSelect: (subtype: Subtype | null) => void;
}

/** The count and nearest distance of each subtype of `type`. */
export function SubtypeSummary({
  items,
  type,
  selectedSubtype,
  onSelect,
}: SubtypeSummaryProps): ReactNode {
  return (
    <ScrollView
      key={type}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-1 px-gutter pt-4">
      {countSubtypes(items, type).map(summary => (
        <SubtypeTile
          key={summary.subtype}
          {...summary}
          isSelected={summary.subtype === selectedSubtype}
          onPress={() => onSelect(summary.subtype === selectedSubtype ? null : summary.subtype)}
        />
      ))}
    </ScrollView>
  );
}
