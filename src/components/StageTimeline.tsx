import type {TFunction} from 'i18next';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {STAGE_NAMES} from '@/domain/classification';
import {isTargetPassed} from '@/domain/stages';
import type {Project, Stage} from '@/domain/types';
import {useToday} from '@/hooks/useToday';
import {formatStageDate} from '@/i18n/formatProject';
import {useTheme} from '@/theme/ThemeProvider';
import {MAX_COLUMN_FONT_SCALE} from '@/theme/typography';

import {AppText} from './AppText';
import {STEP_NODE_SIZE, StepNode} from './StepNode';

function formatStageCaption(t: TFunction, stage: Stage): string {
  const date = formatStageDate(t, stage);
  if (date === null) {
    return t('project.target.unpublished');
  }
  return stage.targetDate ? t('project.target.date', {date}) : date;
}

function StageColumn({stage, project}: {stage: Stage; project: Project}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const name = t(`project.stage.${stage.name}`);
  const caption = formatStageCaption(t, stage);
  const passedLabel = isTargetPassed(stage, today) ? t('project.target.passed') : null;
  const nameColor = ({done: 'foreground', current: project.type, future: 'secondary'} as const)[
    stage.status
  ];
  return (
    <View
      accessible
      role="listitem"
      testID={`stage-${stage.name}`}
      aria-label={[name, t(`project.stageStatus.${stage.status}`), caption, passedLabel]
        .filter(Boolean)
        .join(', ')}
      className="flex-1 gap-0.5">
      <AppText
        variant="caption"
        weight="bold"
        color={nameColor}
        android_hyphenationFrequency="normal"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className="text-center">
        {stage.name === 'construction' ? t('project.hyphenatedConstruction') : name}
      </AppText>
      <AppText
        variant="badge"
        weight="regular"
        color="secondary"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className="px-[3px] text-center">
        {caption}
      </AppText>
      {passedLabel !== null && (
        <AppText
          variant="footnote"
          weight="semibold"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className="text-center">
          {passedLabel}
        </AppText>
      )}
    </View>
  );
}

/** The four stages with their dates. Give it the full screen width: its columns are centered. */
export function StageTimeline({project}: {project: Project}): ReactNode {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const nodeXs = STAGE_NAMES.map((_name, index) => (width * (index + 0.5)) / STAGE_NAMES.length);
  const currentX = nodeXs[STAGE_NAMES.indexOf(project.currentStage)];
  const y = STEP_NODE_SIZE / 2;
  return (
    <View className="mx-1 gap-1.5" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={STEP_NODE_SIZE}>
        {width > 0 && (
          <>
            <Line
              x1={currentX}
              y1={y}
              x2={nodeXs.at(-1)}
              y2={y}
              stroke={colors.border}
              strokeWidth={3}
            />
            <Line
              x1={nodeXs[0]}
              y1={y}
              x2={currentX}
              y2={y}
              stroke={colors[project.type]}
              strokeWidth={3}
            />
            {project.stages.map(({name, status}, index) => (
              <StepNode key={name} status={status} type={project.type} x={nodeXs[index]} y={y} />
            ))}
          </>
        )}
      </Svg>
      <View role="list" className="flex-row">
        {project.stages.map(stage => (
          <StageColumn key={stage.name} stage={stage} project={project} />
        ))}
      </View>
    </View>
  );
}
