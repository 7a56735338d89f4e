import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { MODES } from '../../../common/records/enums';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { exportCsv } from '../../store/csv/exportCsv';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

interface Props {
  children: ReactNode;
}

function RenderErrorView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  return (
    <StatusView
      icon={TriangleAlert}
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
    >
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      {MODES.map(mode => (
        <Button
          key={mode}
          label={t('common.exportMode', { mode: t(`modes.${mode}`) })}
          variant="secondary"
          onPress={() => runAction(() => dispatch(exportCsv(mode, language)))}
        />
      ))}
    </StatusView>
  );
}

export function RenderErrorBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorView}>{children}</ErrorBoundary>;
}
