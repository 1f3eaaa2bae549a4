import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Note} from '@/components/Note';
import type {Line} from '@/domain/types';
import {joinLabels} from '@/i18n/joinLabels';

import {NodeRow} from './NodeRow';

/** Nodes are connected only within their section, because the next section can be a branch. */
export function NodeList({line: {mode, sections, nodes}}: {line: Line}): ReactNode {
  const {t} = useTranslation();
  if (nodes.length === 0) {
    return <Note text={`${t(`detail.line.noNodes.${mode}`)} ${t('detail.line.noNodesHint')}`} />;
  }
  return sections.map((section, sectionIndex) => {
    const sectionNodes = nodes.filter(node => node.sectionIndex === sectionIndex);
    return (
      <View key={sectionIndex}>
        {sections.length > 1 && sectionNodes.length > 0 && (
          <AppText
            variant="caption"
            weight="semibold"
            color="secondary"
            className="px-gutter pb-1 pt-3">
            {joinLabels(section.name, t(`project.stage.${section.stage}`))}
          </AppText>
        )}
        {sectionNodes.map((node, index) => (
          <NodeRow
            key={index}
            node={node}
            isFirst={index === 0}
            isLast={index === sectionNodes.length - 1}
          />
        ))}
      </View>
    );
  });
}
