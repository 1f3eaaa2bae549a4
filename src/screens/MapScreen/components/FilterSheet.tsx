import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomActionBar} from '@/components/BottomActionBar';
import {Button} from '@/components/Button';
import {Sheet, type SheetVisibilityProps} from '@/components/Sheet';
import {SheetDialog} from '@/components/SheetDialog';
import {SheetHeader} from '@/components/SheetHeader';
import {getSubtypes, GRADES, STAGE_NAMES} from '@/domain/classification';
import {DEFAULT_MAP_FILTERS, replaceSubtypes} from '@/domain/mapFilters';
import {formatNumber} from '@/i18n/formatNumbers';

import type {FilterProps} from '../hooks/useMapFilters';
import {ComplexSwitch} from './ComplexSwitch';
import {OptionChips} from './OptionChips';

export interface FilterSheetProps extends FilterProps {
  resultCount: number | undefined;
  isOverview: boolean;
}

/** Every change applies at once, so the result button only closes the sheet. */
export function FilterSheet({
  isOpen,
  onClose,
  filters,
  updateFilters,
  resultCount,
  isOverview,
}: FilterSheetProps & SheetVisibilityProps): ReactNode {
  const {t} = useTranslation();
  const resultLabel =
    resultCount === undefined
      ? t('common.action.showOnMap')
      : t(`map.filter.${isOverview ? 'nationwideResults' : 'results'}`, {
          total: formatNumber(resultCount),
        });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} height="86%">
      <SheetDialog onClose={onClose} className="flex-1">
        <SheetHeader title={t('map.filter.title')} onClose={onClose} />
        <BottomSheetScrollView>
          <OptionChips
            title={t('map.filter.stage')}
            options={STAGE_NAMES}
            selection={filters.stages}
            formatOption={stage => t(`project.stage.${stage}`)}
            onChange={stages => updateFilters({stages})}
          />
          <OptionChips
            title={t('map.filter.grade')}
            caption={t('project.gradeCaption')}
            options={GRADES}
            selection={filters.grades}
            formatOption={grade => grade}
            onChange={grades => updateFilters({grades})}
          />
          <ComplexSwitch filters={filters} updateFilters={updateFilters} />
          {filters.types.map(type => (
            <OptionChips
              key={type}
              type={type}
              title={t(`project.type.${type}`)}
              options={getSubtypes(type)}
              selection={getSubtypes(type).filter(subtype => filters.subtypes.includes(subtype))}
              formatOption={subtype => t(`project.subtype.${subtype}`)}
              onChange={selection =>
                updateFilters({subtypes: replaceSubtypes(filters, type, selection)})
              }
            />
          ))}
        </BottomSheetScrollView>
        <BottomActionBar>
          <Button
            variant="secondary"
            icon={RotateCcw}
            label={t('map.filter.reset')}
            onPress={() => updateFilters({...DEFAULT_MAP_FILTERS, types: filters.types})}
          />
          <Button isFlexible label={resultLabel} onPress={onClose} />
        </BottomActionBar>
      </SheetDialog>
    </Sheet>
  );
}
