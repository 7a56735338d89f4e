import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { BatchField } from '../../domain/forms/batchEdit';
import { ModeContext } from '../../hooks/useAccent';
import { Field } from '../form/Field';
import { CheckMark } from '../ui/CheckMark';
import { Row } from '../ui/Row';

interface Props {
  name: BatchField;
  isTicked: boolean;
  onToggle: () => void;
}

export function BatchFieldRow({ name, isTicked, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const isCarViewing = useContext(ModeContext) === 'car' && name === 'viewingDate';
  const label = t(isCarViewing ? 'fields.carViewingDate' : `fields.${name}`);
  return (
    <>
      <Row
        label={label}
        role="checkbox"
        isChecked={isTicked}
        trailing={<CheckMark isChecked={isTicked} />}
        onPress={onToggle}
      />
      {isTicked && (
        <View role="group" aria-label={label} style={styles.value}>
          <Field
            name={name}
            label={t('editor.batch.newValue')}
            placeholder={t('editor.batch.blankClears')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { backgroundColor: colors.glass },
});
