import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenMissingInput } from '../../hooks/scoring/useOpenMissingInput';
import { Notice } from '../ui/Notice';
import { getInlineFactorName, type VerdictText } from './describeVerdict';

interface Props {
  verdict: VerdictText;
  hasLink?: boolean;
}

export function VerdictNotice({
  verdict: { title, message, missingFactor },
  hasLink = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openMissingInput = useOpenMissingInput();
  const action = missingFactor && {
    label: t('compare.verdict.fillIn', { factor: getInlineFactorName(missingFactor.factorKey, t) }),
    onPress: () => openMissingInput(missingFactor.listing, missingFactor.missingInput),
  };
  return (
    <Notice
      title={title}
      message={message}
      tone={missingFactor ? 'warning' : 'accent'}
      action={hasLink ? action : undefined}
    />
  );
}
