import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { usePlanText } from '../../hooks/account/usePlanText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { AccountProfile } from './AccountProfile';
import type { SignOutKind } from './SignOutSheet';

interface Props {
  email: string;
  onSignOut: (kind: SignOutKind) => void;
}

export function AccountDetails({ email, onSignOut }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlanText();
  const isExpired = plan.status === 'sessionExpired';
  return (
    <>
      <AccountProfile email={email} />
      {isExpired ? (
        <Notice
          tone="warning"
          title={plan.title}
          message={t('account.expired.message')}
          action={{
            label: t('account.expired.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : (
        <Panel>
          <Row
            icon={Crown}
            label={t('account.subscription.title')}
            value={plan.title}
            onPress={() => navigation.navigate('Subscription')}
          />
        </Panel>
      )}
      <Panel>
        <Row
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={() => onSignOut('signOut')}
        />
        {!isExpired && (
          <Row
            icon={UserRoundX}
            label={t('account.deleteAccount.action')}
            color={colors.danger}
            onPress={() => onSignOut('deleteAccount')}
          />
        )}
      </Panel>
    </>
  );
}
