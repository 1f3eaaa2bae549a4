import {useSetAtom} from 'jotai';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {toastAtom} from '@/atoms/toast';
import {createDeepLink} from '@/domain/deepLinks';
import type {RecordReference} from '@/domain/userData';
import {joinLabels} from '@/i18n/joinLabels';
import {useServices} from '@/services/ServicesContext';

import {IconButton} from './IconButton';

interface ShareButtonProps {
  record: RecordReference;
  /** The stage of a project or line. */
  stageLabel?: string;
}

export function ShareButton({record, stageLabel}: ShareButtonProps): ReactNode {
  const {t} = useTranslation();
  const {shareText} = useServices();
  const showToast = useSetAtom(toastAtom);

  function shareRecord(): void {
    const summary = joinLabels(record.title, record.regionLabel, stageLabel);
    shareText(`[${t('common.appName')}] ${summary}\n${createDeepLink(record)}`).catch(() =>
      showToast({message: t('common.state.shareFailed')}),
    );
  }

  return <IconButton icon={Share} label={t('common.action.share')} onPress={shareRecord} />;
}
