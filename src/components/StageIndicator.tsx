import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {STAGE_NAMES} from '@/domain/classification';
import type {ProjectType, StageName} from '@/domain/types';
import {useTheme} from '@/theme/ThemeProvider';

import {AppText} from './AppText';

/** Four segments, filled up to `stage`, and the stage's name. */
export function StageIndicator({stage, type}: {stage: StageName; type: ProjectType}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const stageIndex = STAGE_NAMES.indexOf(stage);
  return (
    <View className="flex-row items-center gap-0.5">
      {STAGE_NAMES.map((name, index) => (
        <View
          key={name}
          className="h-1 w-[9px] rounded-full"
          style={{backgroundColor: index <= stageIndex ? colors[type] : colors.outline}}
        />
      ))}
      <AppText variant="caption" weight="semibold" color={type} className="ml-1 shrink">
        {t(`project.stage.${stage}`)}
      </AppText>
    </View>
  );
}
