import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HOME_ORDINALS, OWNERSHIP_YEARS, type OwnershipYears } from '../../../common/records/enums';
import type { HomeValues } from '../../../common/records/types';
import { validateFields } from '../../../common/records/validateFields';
import { estimateHomeTaxes } from '../../domain/costs/homeTaxes';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { savePreferences } from '../../store/ranking/rankingThunks';
import { Button } from '../ui/Button';
import type { Option } from '../ui/ChipGroup';
import { PageSheet } from '../ui/PageSheet';
import { Panel } from '../ui/Panel';
import { StatusView } from '../ui/StatusView';
import { ChoiceRow } from './ChoiceRow';
import { EstimateNote } from './EstimateNote';
import { HomeTaxCard } from './HomeTaxCard';

interface Props {
  home: Partial<HomeValues>;
  /** Receives `taxFee` and the answers that it was estimated from. The sheet then closes. */
  onApply: (values: Partial<HomeValues>) => void;
  onClose: () => void;
}

export function TaxEstimateSheet({ home, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const savedOrdinal = useAppSelector(state => selectPreferences(state).homeOrdinal);
  const [homeOrdinal, setHomeOrdinal] = useState(savedOrdinal);
  const [ownershipYears, setOwnershipYears] = useState(home.ownershipYears ?? null);
  const [isSellersOnlyHome, setIsSellersOnlyHome] = useState(home.isSellersOnlyHome ?? null);
  const sheetProps = { title: t('costs.taxEstimate.title'), backdrop: 'form', onClose } as const;

  const { price, areaSqm } = home;
  if (price == null || areaSqm == null || validateFields('home', { price, areaSqm }).length > 0) {
    return (
      <PageSheet {...sheetProps}>
        <StatusView
          icon={Calculator}
          title={t('costs.taxEstimate.needsPriceAndArea')}
          message={t('costs.taxEstimate.needsPriceAndAreaHint')}
        >
          <Button label={t('common.back')} variant="secondary" onPress={onClose} />
        </StatusView>
      </PageSheet>
    );
  }

  const taxes = estimateHomeTaxes(
    { price, areaSqm, ownershipYears, isSellersOnlyHome },
    homeOrdinal,
  );
  const applyEstimate = async () => {
    // The answer describes the buyer, so it applies to every home of the workspace.
    if (homeOrdinal !== savedOrdinal) await dispatch(savePreferences({ homeOrdinal }));
    onApply({ taxFee: Math.round(taxes.total), ownershipYears, isSellersOnlyHome });
    onClose();
  };
  const ownershipOptions: Option<OwnershipYears | 'unknown'>[] = [
    ...OWNERSHIP_YEARS.map(value => ({ value, label: t(`options.ownershipYears.${value}`) })),
    { value: 'unknown', label: t('costs.taxEstimate.unknownOwnership') },
  ];

  return (
    <PageSheet
      {...sheetProps}
      footer={
        <Button
          label={t('costs.taxEstimate.apply')}
          isLoading={isRunning}
          onPress={() => runAction(applyEstimate)}
          style={styles.apply}
        />
      }
    >
      <HomeTaxCard taxes={taxes} />
      <Panel footnote={t('costs.taxEstimate.sellerTaxes')}>
        <ChoiceRow
          label={t('costs.loanTerms.homeOrdinal')}
          options={HOME_ORDINALS.map(value => ({
            value,
            label: t(`costs.loanTerms.homeOrdinals.${value}`),
          }))}
          value={homeOrdinal}
          onChange={setHomeOrdinal}
        />
        <ChoiceRow
          label={t('fields.ownershipYears')}
          options={ownershipOptions}
          value={ownershipYears ?? 'unknown'}
          onChange={value => setOwnershipYears(value === 'unknown' ? null : value)}
        />
        {ownershipYears === 'over5' && (
          <ChoiceRow
            label={t('fields.isSellersOnlyHome')}
            options={[
              { value: true, label: t('common.yes') },
              { value: false, label: t('common.no') },
            ]}
            value={isSellersOnlyHome ?? false}
            onChange={setIsSellersOnlyHome}
          />
        )}
      </Panel>
      <EstimateNote />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
