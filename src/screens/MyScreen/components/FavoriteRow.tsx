import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {UnseenDot} from '@/components/UnseenDot';
import {isProjectOrLine} from '@/domain/changeFeed';
import type {Favorite} from '@/domain/userData';

import {FavoriteProjectRow} from './FavoriteProjectRow';
import {SnapshotRow} from './SnapshotRow';
import {SwipeToDelete} from './SwipeToDelete';

interface FavoriteRowProps {
  favorite: Favorite;
  hasUnseenChanges: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

export function FavoriteRow({
  favorite,
  hasUnseenChanges,
  onOpen,
  onDelete,
}: FavoriteRowProps): ReactNode {
  const {t} = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  const Row = isProjectOrLine(favorite) && !favorite.isRemoved ? FavoriteProjectRow : SnapshotRow;
  return (
    <SwipeToDelete onDelete={onDelete} onSwipeChange={setIsSwiped}>
      <Row
        testID={`favorite-row-${favorite.refId}`}
        favorite={favorite}
        titleAccessory={hasUnseenChanges && <UnseenDot />}
        // Releasing a swipe that is made with a mouse also presses the row.
        onPress={() => !isSwiped && onOpen()}
        accessibilityActions={[{name: 'delete', label: t('my.favorites.delete')}]}
        onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'delete' && onDelete()}
      />
    </SwipeToDelete>
  );
}
