import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { BUDGET_FIELDS } from '../../domain/preferences';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPrice, joinQuantity } from '../../i18n/formatters';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { PickerRow } from '../form/PickerRow';
import { BudgetSheet } from './BudgetSheet';

interface Props {
  mode: Mode;
}

export function BudgetRow({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const budget = useAppSelector(state => selectPreferences(state)[BUDGET_FIELDS[mode]]);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PickerRow
        label={t(`scoring.preferences.budget.${mode}`)}
        value={budget === null ? undefined : joinQuantity(formatPrice(formatters, mode, budget))}
        placeholder={t('scoring.preferences.none')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <BudgetSheet mode={mode} onClose={() => setIsEditing(false)} />}
    </>
  );
}
