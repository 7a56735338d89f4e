import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { CarFooterFigure } from '../costs/CarFooterFigure';
import { SubmitButton } from '../form/SubmitButton';
import { CarCostSlice } from './CarCostSlice';

interface Props {
  mode: Mode;
  onSaved: () => void;
  onAddAnother?: () => void;
}

export function ListingFooter({ mode, onSaved, onAddAnother }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {mode === 'car' && <CarCostSlice>{car => <CarFooterFigure car={car} />}</CarCostSlice>}
      {mode !== 'car' && onAddAnother && (
        <SubmitButton
          label={t('editor.saveAndAddAnother')}
          variant="secondary"
          onSaved={onAddAnother}
          style={styles.secondaryButton}
        />
      )}
      <SubmitButton
        label={t('common.save')}
        onSaved={onSaved}
        style={mode === 'car' ? styles.carSaveButton : styles.saveButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  carSaveButton: { flex: 1 },
  saveButton: { flexGrow: 1, flexBasis: 80 },
});
