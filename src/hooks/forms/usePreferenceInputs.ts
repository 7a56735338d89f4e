import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { InputRow } from '../../components/ui/InputRow';
import { removeStaleGrouping } from '../../domain/forms/numberText';
import {
  getPreferenceUnit,
  readPreferenceText,
  type PreferenceField,
} from '../../domain/forms/preferenceFields';
import { getFormIssueMessage } from '../../i18n/errorMessages';
import { formatNumber } from '../../i18n/formatters';
import { usePriceScale } from './usePriceScale';

type Values<Name extends PreferenceField> = Record<Name, number | null>;
type InputProps = Omit<ComponentProps<typeof InputRow>, 'label'>;

export interface PreferenceInputs<Name extends PreferenceField> {
  /** A blank field is null, and an invalid one is undefined. */
  values: Record<Name, number | null | undefined>;
  /** True if a text differs from the one that the form opened with, valid or not. */
  hasChanges: boolean;
  setValues: (values: Values<Name>) => void;
  /** `defaultValue` is shown while the field is blank. */
  getInputProps: (name: Name, defaultValue?: number) => InputProps;
  /** Shows the errors, and returns whether `names` have none. */
  validate: (names: readonly Name[]) => boolean;
}

const MAX_FRACTION_DIGITS = 8;

/** The typed texts of a small form's numeric fields. Errors appear once `validate` has been called. */
export function usePreferenceInputs<Name extends PreferenceField>(
  initialValues: Values<Name>,
): PreferenceInputs<Name> {
  const { t } = useTranslation();
  const priceScale = usePriceScale();
  const formatText = (value: number | null, name: string) =>
    value === null
      ? ''
      : formatNumber(
          value / getPreferenceUnit(name as Name, priceScale).scale,
          MAX_FRACTION_DIGITS,
        );

  const [initialTexts] = useState(() => mapValues(initialValues, formatText));
  const [texts, setTexts] = useState(initialTexts);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const readings = mapValues(texts, (text, name) =>
    readPreferenceText(name as Name, text, priceScale),
  );

  return {
    values: mapValues(readings, reading => reading.value),
    hasChanges: !isEqual(texts, initialTexts),
    setValues: values => setTexts(mapValues(values, formatText)),
    getInputProps: (name, defaultValue) => {
      const { unit, scale } = getPreferenceUnit(name, priceScale);
      const { issue } = readings[name];
      return {
        isNumeric: true,
        value: texts[name],
        placeholder: formatText(defaultValue ?? null, name),
        unit: unit && t(`units.${scale > 1 ? 'tenThousandYuan' : unit}`),
        error: areErrorsVisible && issue ? getFormIssueMessage(issue, t) : undefined,
        onChangeText: text =>
          setTexts(current => ({ ...current, [name]: removeStaleGrouping(current[name], text) })),
      };
    },
    validate: names => {
      setAreErrorsVisible(true);
      return names.every(name => readings[name].issue === null);
    },
  };
}
