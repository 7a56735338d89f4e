import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormActions } from '../form/formContext';
import { SuggestionRow } from '../form/SuggestionRow';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';

/** Stored as listings and imports write them, so that one platform is one filter value. */
const COMMON_PLATFORMS = ['贝壳', '链家', '安居客', '58同城', '我爱我家', '自如'];

export function PlatformField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  const renderSuggestions = (text: string) => (
    <SuggestionRow>
      {COMMON_PLATFORMS.map(platform => (
        <Chip
          key={platform}
          label={platform}
          role="radio"
          isSelected={platform === text}
          onPress={() => setValues({ platform })}
        />
      ))}
    </SuggestionRow>
  );
  return (
    <TextField
      name="platform"
      label={t('fields.platform')}
      placeholder={t('editor.optional')}
      renderSuggestions={renderSuggestions}
    />
  );
}
