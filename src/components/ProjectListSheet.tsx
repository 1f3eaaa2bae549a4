import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';

import {Sheet, type SheetVisibilityProps} from './Sheet';
import {SheetContent} from './SheetContent';
import {SheetDialog} from './SheetDialog';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

// A longer list is virtualized in a sheet of fixed height.
const MAX_FITTED_ROW_COUNT = 6;

interface ProjectListSheetProps<Item> extends SheetVisibilityProps, SheetHeaderProps {
  projects: Item[];
  renderProject: (project: Item) => ReactElement;
  /** Shown while `projects` is empty. */
  emptyState?: ReactNode;
}

export function ProjectListSheet<Item extends {id: string}>({
  isOpen,
  projects,
  renderProject,
  emptyState,
  ...headerProps
}: ProjectListSheetProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  if (projects.length <= MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet isOpen={isOpen} onClose={headerProps.onClose}>
        <SheetContent {...headerProps}>
          {projects.length === 0 && emptyState}
          {projects.map(project => (
            <View key={project.id}>{renderProject(project)}</View>
          ))}
        </SheetContent>
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={headerProps.onClose} height="80%">
      <SheetDialog onClose={headerProps.onClose} className="flex-1">
        <SheetHeader {...headerProps} />
        <BottomSheetFlatList
          data={projects}
          keyExtractor={(project: Item) => project.id}
          renderItem={({item}: {item: Item}) => renderProject(item)}
          contentContainerStyle={{paddingBottom}}
        />
      </SheetDialog>
    </Sheet>
  );
}
