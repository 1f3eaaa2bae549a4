import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import type {Project} from '@/domain/types';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {UnknownLocationSheet} from './UnknownLocationSheet';

/** Counts the unknown-location `projects` that a distance list leaves out, and opens their list. */
export function ExcludedProjectsNotice({projects}: {projects: Project[]}): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (projects.length === 0) {
    return null;
  }
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="mx-gutter mt-3 min-h-12 flex-row items-center gap-2 rounded-card bg-muted px-3.5 py-2 active:bg-fill">
        <Icon icon={MapPinOff} size={17} color="secondary" />
        <AppText variant="label" weight="medium" className="flex-1">
          {t('project.unknownLocation.excluded', {count: projects.length})}
        </AppText>
        <Icon icon={ChevronRight} size={17} color="secondary" />
      </Pressable>
      <UnknownLocationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        projects={projects}
      />
    </>
  );
}
