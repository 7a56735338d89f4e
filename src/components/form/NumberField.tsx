import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_FIELD_RULES, NUMBER_FORMATS, type FieldName } from '../../domain/forms/formFields';
import { getFieldScale } from '../../domain/forms/formValues';
import { normalizeNumberText, removeStaleGrouping } from '../../domain/forms/numberText';
import { InputRow } from '../ui/InputRow';
import { ExtractedMark } from './ExtractedMark';
import { useFormActions } from './formContext';
import { FormField } from './FormField';

interface Props {
  name: FieldName;
  label: string;
  placeholder?: string;
  trailing?: ReactNode;
}

export function NumberField({ name, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { setValues, markTouched } = useFormActions();
  const rule = FORM_FIELD_RULES[name];
  const isInteger = rule.kind === 'year' || (rule.kind === 'number' && rule.isInteger);

  return (
    <FormField names={[name, 'priceScale']}>
      {({ values, error, isExtracted }) => {
        const text = values[name];
        const unit =
          getFieldScale(name, values.priceScale) > 1
            ? 'tenThousandYuan'
            : NUMBER_FORMATS[name]?.unit;
        return (
          <InputRow
            {...inputProps}
            isNumeric
            inputMode={isInteger ? 'numeric' : 'decimal'}
            labelAccessory={isExtracted && <ExtractedMark />}
            value={text}
            unit={unit && t(`units.${unit}`)}
            error={error}
            onChangeText={newText => setValues({ [name]: removeStaleGrouping(text, newText) })}
            onFocus={() => markTouched([name])}
            onBlur={() => setValues({ [name]: normalizeNumberText(name, text, values.priceScale) })}
          />
        );
      }}
    </FormField>
  );
}
