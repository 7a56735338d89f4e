import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { foldCarName } from '../../../common/catalogs/carSeries';
import {
  BODY_TYPES,
  POWER_TYPES,
  type BodyType,
  type PowerType,
} from '../../../common/records/enums';
import { validateFields } from '../../../common/records/validateFields';
import { getCanonicalBrandName, type SeriesOption } from '../../domain/forms/seriesOptions';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import { useDismissalAction } from '../../hooks/useDismissalAction';
import { getIssueMessage } from '../../i18n/errorMessages';
import { selectSeriesOptions } from '../../store/records/carModelSelectors';
import { saveRecords } from '../../store/records/recordThunks';
import { ControlRow } from '../form/ControlRow';
import { LeaveSheet } from '../form/LeaveSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';

interface Props {
  initialBrand: string;
  initialSeries: string;
  onAdd: (series: SeriesOption) => void;
  onClose: () => void;
}

/** Adds a series to the workspace's catalog. One that is already listed is selected instead. */
export function NewSeriesSheet({
  initialBrand,
  initialSeries,
  onAdd,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allSeries = useAppSelector(selectSeriesOptions);
  const { runAction, isRunning } = useAsyncAction();
  const { runAfterDismissal, handleDismiss } = useDismissalAction();
  const [isVisible, setIsVisible] = useState(true);
  const [brandText, setBrandText] = useState(initialBrand);
  const [seriesText, setSeriesText] = useState(initialSeries);
  const [bodyType, setBodyType] = useState<BodyType | null>(null);
  const [powerType, setPowerType] = useState<PowerType | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = brandText !== initialBrand || seriesText !== initialSeries;
  const guard = useCloseGuard(hasChanges && !isRunning, onClose);

  const fields = {
    brand: getCanonicalBrandName(brandText.trim()),
    series: seriesText.trim(),
    bodyType,
    powerType,
  };
  const issues = validateFields('carModel', fields);
  const getError = (field: string) => {
    const issue = hasSubmitted ? issues.find(candidate => candidate.field === field) : undefined;
    return issue && getIssueMessage(issue, t);
  };

  const addSeries = async () => {
    setHasSubmitted(true);
    if (issues.length > 0) return;
    const { brand, series: name } = fields;
    const listedSeries = allSeries.find(
      series => foldCarName(series.brand + series.name) === foldCarName(brand + name),
    );
    if (!listedSeries) {
      await dispatch(saveRecords([{ type: 'carModel', id: createUuid(), fields }]));
    }
    const powerTypes = powerType ? [powerType] : [];
    // `onAdd` closes the picker below this sheet.
    setIsVisible(false);
    runAfterDismissal(() => onAdd(listedSeries ?? { brand, name, bodyType, powerTypes }));
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={handleDismiss}
      title={t('editor.series.addTitle')}
      onClose={guard.requestClose}
    >
      <Panel>
        <InputRow
          label={t('fields.brand')}
          placeholder={t('editor.required')}
          value={brandText}
          onChangeText={setBrandText}
          error={getError('brand')}
        />
        <InputRow
          label={t('fields.series')}
          placeholder={t('editor.required')}
          value={seriesText}
          onChangeText={setSeriesText}
          error={getError('series')}
        />
        <ControlRow label={t('fields.bodyType')}>
          <ChipGroup
            label={t('fields.bodyType')}
            options={BODY_TYPES.map(value => ({ value, label: t(`options.bodyType.${value}`) }))}
            selection={bodyType}
            onSelect={setBodyType}
          />
        </ControlRow>
        <ControlRow label={t('fields.powerType')}>
          <ChipGroup
            label={t('fields.powerType')}
            options={POWER_TYPES.map(value => ({ value, label: t(`options.powerType.${value}`) }))}
            selection={powerType}
            onSelect={setPowerType}
          />
        </ControlRow>
      </Panel>
      <Button label={t('common.add')} isLoading={isRunning} onPress={() => runAction(addSeries)} />
      <LeaveSheet {...guard.leaveSheetProps} />
    </BottomSheet>
  );
}
