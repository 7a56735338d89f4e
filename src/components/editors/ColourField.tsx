import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLOUR_FAMILIES, getColourFamily } from '../../../common/catalogs/colours';
import { useFormActions } from '../form/formContext';
import { SuggestionRow } from '../form/SuggestionRow';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';

export function ColourField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  const renderSuggestions = (text: string) => (
    <SuggestionRow>
      {COLOUR_FAMILIES.map(family => {
        const colour = t(`editor.colours.${family}`);
        return (
          <Chip
            key={family}
            label={colour}
            role="radio"
            isSelected={family === getColourFamily(text)}
            onPress={() => setValues({ colour })}
          />
        );
      })}
    </SuggestionRow>
  );
  return (
    <TextField
      name="colour"
      label={t('fields.colour')}
      placeholder={t('editor.optional')}
      renderSuggestions={renderSuggestions}
    />
  );
}
