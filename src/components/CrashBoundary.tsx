import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Screen} from './Screen';
import {StateMessage} from './StateMessage';

function CrashMessage({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon={CircleAlert}
        title={t('common.state.crashed')}
        description={t('common.state.crashedHint')}>
        <Button label={t('common.action.retry')} onPress={() => resetErrorBoundary()} />
      </StateMessage>
    </Screen>
  );
}

/** Confines a rendering error to one screen instead of closing the app. */
export function CrashBoundary({children}: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}
