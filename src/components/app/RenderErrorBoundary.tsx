import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

interface Props {
  children: ReactNode;
}

function RenderErrorView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={TriangleAlert}
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
    >
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </StatusView>
  );
}

export function RenderErrorBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderErrorView}>{children}</ErrorBoundary>;
}
