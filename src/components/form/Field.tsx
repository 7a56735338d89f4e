import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FORM_FIELD_RULES, type FieldName } from '../../domain/forms/formFields';
import type { Option } from '../ui/ChipGroup';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { NumberField } from './NumberField';
import { RatingField } from './RatingField';
import { TextField } from './TextField';

/** The fields that need no component of their own. */
export type SimpleFieldName = Exclude<
  FieldName,
  'name' | 'cityCode' | 'lat' | 'lng' | 'originalRent'
>;

interface Props {
  name: SimpleFieldName;
  /** Replaces the field's usual label. */
  label?: string;
  placeholder?: string;
}

const RATING_FIELDS: readonly FieldName[] = ['schoolRating', 'trimLevel', 'userRating'];

const INPUT_PROPS: Partial<Record<FieldName, Pick<TextInputProps, 'inputMode' | 'multiline'>>> = {
  agentPhone: { inputMode: 'tel' },
  sourceUrl: { inputMode: 'url' },
  notes: { multiline: true },
};

const BLANK_MEANINGS: Partial<Record<FieldName, string>> = { loanRateType: 'amortised' };

function getEnumOptions(
  name: FieldName,
  values: readonly string[],
  t: TFunction,
): Option<string>[] {
  return values.map(value => ({
    value,
    label: t(`options.${name}.${value}`, { defaultValue: value }),
  }));
}

function getBooleanOptions(name: FieldName, t: TFunction): Option<string>[] {
  return [
    { value: 'true', label: t(name === 'hasElevator' ? 'options.hasElevator.true' : 'common.yes') },
    {
      value: 'false',
      label: t(name === 'hasElevator' ? 'options.hasElevator.false' : 'common.no'),
    },
  ];
}

/** The control that suits the field's rule. */
export function Field({ name, label: customLabel, placeholder }: Props): ReactElement {
  const { t } = useTranslation();
  const rule = FORM_FIELD_RULES[name];
  const field = { name, label: customLabel ?? t(`fields.${name}`) };
  const hint = placeholder ?? t(rule.isRequired ? 'editor.required' : 'editor.optional');

  if (RATING_FIELDS.includes(name)) return <RatingField {...field} />;
  switch (rule.kind) {
    case 'number':
    case 'year':
      return <NumberField {...field} placeholder={hint} />;
    case 'enum':
      return (
        <ChoiceField
          {...field}
          options={getEnumOptions(name, rule.values, t)}
          blankMeaning={BLANK_MEANINGS[name]}
        />
      );
    case 'boolean':
      return <ChoiceField {...field} options={getBooleanOptions(name, t)} />;
    case 'date':
      return <DateField {...field} />;
    default:
      return <TextField {...field} {...INPUT_PROPS[name]} placeholder={hint} />;
  }
}
