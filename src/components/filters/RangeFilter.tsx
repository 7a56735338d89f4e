import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RangeFilterKey } from '../../domain/listings/filters';
import type { RangeText } from '../../domain/listings/parseRange';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';
import type { RangeDraft } from '../../hooks/listings/useFilterDraft';

interface Props {
  filterKey: RangeFilterKey;
  label: string;
  draft: RangeDraft;
  isErrorVisible: boolean;
  onChange: (text: RangeText) => void;
}

const UNIT_KEYS = {
  price: 'units.yuan',
  unitPrice: 'list.yuanPerSquareMetre',
  areaSqm: 'units.squareMetres',
} as const;

export function RangeFilter({
  filterKey,
  label,
  draft,
  isErrorVisible,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const error = isErrorVisible && draft.error ? t(`list.rangeErrors.${draft.error}`) : undefined;
  return (
    <Panel title={label}>
      {(['min', 'max'] as const).map(bound => (
        <InputRow
          key={bound}
          label={t(`list.bounds.${bound}`)}
          aria-label={`${label}, ${t(`list.bounds.${bound}`)}`}
          placeholder={t('list.noLimit')}
          unit={t(draft.isInTenThousands ? 'units.tenThousandYuan' : UNIT_KEYS[filterKey])}
          isNumeric
          value={draft.text[bound]}
          onChangeText={text => onChange({ ...draft.text, [bound]: text })}
          error={bound === 'max' ? error : undefined}
        />
      ))}
    </Panel>
  );
}
