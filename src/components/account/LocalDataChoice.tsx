import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { SignOutSummary } from '../../store/workspaces/accountWorkspaces';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

interface Props {
  summary: SignOutSummary;
  keepsOwnWorkspaces: boolean;
  onChange: (keepsOwnWorkspaces: boolean) => void;
  /** Absent while this phone cannot sync. */
  syncAction?: { label: string; onPress: () => void };
}

/** What happens to the account's workspaces on this phone, and what would be lost. */
export function LocalDataChoice({
  summary,
  keepsOwnWorkspaces,
  onChange,
  syncAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {summary.unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('account.localData.unsent', { count: summary.unsentCount })}
          message={t('account.localData.unsentMessage')}
          action={syncAction}
        />
      )}
      {summary.ownWorkspaceCount > 0 && (
        <Panel>
          {(['keep', 'remove'] as const).map(choice => {
            const isChecked = keepsOwnWorkspaces === (choice === 'keep');
            return (
              <Row
                key={choice}
                role="radio"
                label={t(`account.localData.${choice}`)}
                description={t(`account.localData.${choice}Description`)}
                isChecked={isChecked}
                trailing={<CheckMark isChecked={isChecked} />}
                onPress={() => onChange(choice === 'keep')}
              />
            );
          })}
        </Panel>
      )}
      {summary.joinedWorkspaceCount > 0 && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('account.localData.joined', { count: summary.joinedWorkspaceCount })}
        </AppText>
      )}
    </>
  );
}
