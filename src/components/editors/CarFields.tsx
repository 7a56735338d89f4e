import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CarLoanSummary } from '../costs/CarLoanSummary';
import { CarPriceSummary } from '../costs/CarPriceSummary';
import { Field } from '../form/Field';
import { FormSlice } from '../form/FormSlice';
import { SubmitButton } from '../form/SubmitButton';
import { Panel } from '../ui/Panel';
import { CarCostSlice } from './CarCostSlice';
import { ColourField } from './ColourField';
import { ConditionField } from './ConditionField';
import { DuplicateNotice } from './DuplicateNotice';
import { ExtraCostsField } from './ExtraCostsField';
import { MoreDetails } from './MoreDetails';
import { PersonalFields } from './PersonalFields';
import { PhotosField } from './PhotosField';
import { PowerTypeField } from './PowerTypeField';
import { SeriesField } from './SeriesField';

interface Props {
  /** Absent for a new car. */
  listingId?: string;
  onAddAnother?: () => void;
}

export function CarFields({ listingId, onAddAnother }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Panel title={t('editor.sections.model')}>
        <SeriesField />
        <PowerTypeField />
        <Field name="trim" placeholder={t('editor.examples.trim')} />
      </Panel>
      <FormSlice names={['isUsed']}>
        {({ values }) => (
          <Panel title={t('editor.sections.price')}>
            <ConditionField />
            <Field name={values.isUsed === 'true' ? 'askingPrice' : 'guidePrice'} />
            <Field name={values.isUsed === 'true' ? 'newCarPrice' : 'discount'} />
            <Field name="insurance" />
            <Field name="plateFee" />
            <ExtraCostsField />
          </Panel>
        )}
      </FormSlice>
      {listingId === undefined && <DuplicateNotice mode="car" />}
      <CarCostSlice>{car => <CarPriceSummary car={car} />}</CarCostSlice>
      <Panel title={t('editor.sections.loan')} footnote={t('editor.loanHint')}>
        <Field name="downPaymentPct" />
        <Field name="loanYears" />
        <Field name="annualRatePct" />
        <Field name="loanRateType" />
      </Panel>
      <CarCostSlice>{car => <CarLoanSummary car={car} />}</CarCostSlice>
      <PhotosField />
      <MoreDetails>
        <Panel title={t('editor.sections.specification')}>
          <Field name="modelYear" />
          <Field name="mileageKm" />
          <ColourField />
          <Field name="bodyType" />
          <Field name="powerKw" />
          <Field name="accel0to100" />
          <Field name="rangeKm" />
          <Field name="trimLevel" />
        </Panel>
        <Panel title={t('editor.sections.purchase')}>
          <Field name="dealer" />
          <Field name="dealerRating" placeholder={t('editor.examples.dealerRating')} />
          <Field name="purchaseDate" />
          <Field name="purchaseTaxOverride" placeholder={t('editor.automatic')} />
          <Field name="sourceUrl" />
        </Panel>
        <PersonalFields mode="car" />
      </MoreDetails>
      {onAddAnother && (
        <SubmitButton
          label={t('editor.saveAndAddAnother')}
          variant="secondary"
          onSaved={onAddAnother}
        />
      )}
    </>
  );
}
