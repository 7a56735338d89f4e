import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRAVEL_MODES } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import type { DestinationForm } from '../../hooks/commute/useDestinationForm';
import { getIssueMessage } from '../../i18n/errorMessages';
import { ChipGroup } from '../ui/ChipGroup';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';
import { DestinationLocationField } from './DestinationLocationField';

interface Props {
  form: DestinationForm;
  showsErrors: boolean;
  suggestsNames: boolean;
}

const SUGGESTED_NAME_KEYS = ['office', 'partnerOffice', 'school', 'parents'] as const;

export function DestinationFields({
  form: { values, setValues, issues },
  showsErrors,
  suggestsNames,
}: Props): ReactElement {
  const { t } = useTranslation();
  const nameIssue = showsErrors ? issues.find(issue => issue.field === 'name') : undefined;
  const suggestedNames = SUGGESTED_NAME_KEYS.map(key => t(`commute.editor.${key}`));

  return (
    <>
      <Panel>
        <InputRow
          label={t('commute.editor.name')}
          placeholder={t('commute.editor.namePlaceholder')}
          value={values.name}
          error={nameIssue && getIssueMessage(nameIssue, t)}
          onChangeText={name => setValues({ name })}
        />
        {suggestsNames && (
          <View style={styles.chips}>
            <ChipGroup
              label={t('commute.editor.suggestions')}
              options={suggestedNames.map(name => ({ value: name, label: name }))}
              selection={values.name}
              onSelect={name => setValues({ name })}
            />
          </View>
        )}
      </Panel>
      <DestinationLocationField
        location={values.location}
        error={showsErrors && !values.location ? t('commute.editor.locationRequired') : undefined}
        onChange={location =>
          setValues({ location, name: values.name || (location.placeName ?? '') })
        }
      />
      <Panel title={t('commute.editor.travelMode')}>
        <View style={styles.chips}>
          <ChipGroup
            label={t('commute.editor.travelMode')}
            options={TRAVEL_MODES.map(value => ({
              value,
              label: t(`options.travelMode.${value}`),
            }))}
            selection={values.travelMode}
            onSelect={travelMode => setValues({ travelMode })}
            isSegmented
          />
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.card, paddingVertical: spacing.tightGap },
});
