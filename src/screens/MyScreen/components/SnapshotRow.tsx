import Building2 from 'lucide-react-native/icons/building-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {IconTile} from '@/components/IconTile';
import {ListRow, type RowActionProps} from '@/components/ListRow';
import {TYPE_BY_SUBTYPE} from '@/domain/classification';
import type {Favorite} from '@/domain/userData';
import {joinLabels} from '@/i18n/joinLabels';
import {SUBTYPE_ICONS} from '@/theme/icons';

export interface SnapshotRowProps extends RowActionProps {
  favorite: Favorite;
  titleAccessory: ReactNode;
}

/** Shows only what is stored with the favorite itself. */
export function SnapshotRow({favorite, ...rowProps}: SnapshotRowProps): ReactNode {
  const {t} = useTranslation();
  const {kind, title, subtype, regionLabel, isRemoved} = favorite;
  const kindIcon = kind === 'complex' ? Building2 : LayoutGrid;
  return (
    <ListRow
      leading={
        <IconTile
          icon={subtype ? SUBTYPE_ICONS[subtype] : kindIcon}
          type={subtype && !isRemoved ? TYPE_BY_SUBTYPE[subtype] : undefined}
        />
      }
      title={title}
      {...rowProps}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {isRemoved && <Badge tone="danger" label={t('my.favorites.removed')} />}
        <AppText variant="caption" color="secondary" className="shrink">
          {joinLabels(t(`my.favorites.kind.${kind}`), regionLabel)}
        </AppText>
      </View>
    </ListRow>
  );
}
