import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODES, type Mode } from '../../../common/records/enums';
import { ChipGroup } from './ChipGroup';

interface Props {
  mode: Mode;
  onChange: (mode: Mode) => void;
}

export function ModePicker({ mode, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = MODES.map(value => ({ value, label: t(`modes.${value}`) }));
  return (
    <ChipGroup
      label={t('common.mode')}
      options={options}
      selection={mode}
      onSelect={onChange}
      isSegmented
    />
  );
}
