import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HOME_ORDINALS, MORTGAGE_TYPES, REPAYMENT_METHODS } from '../../../common/records/enums';
import { InputRow } from '../ui/InputRow';
import { Panel } from '../ui/Panel';
import { ChoiceRow } from './ChoiceRow';
import {
  LENDER_FIELDS,
  type LoanNumberField,
  type LoanTermsForm,
} from '../../hooks/costs/useLoanTermsForm';

interface Props {
  form: LoanTermsForm;
}

export function LoanTermsFields({
  form: { choices, setChoices, inputs, terms },
}: Props): ReactElement {
  const { t } = useTranslation();
  const renderInput = (name: LoanNumberField) => (
    <InputRow
      key={name}
      label={t(`costs.loanTerms.${name}`)}
      {...inputs.getInputProps(name, terms[name])}
    />
  );

  return (
    <>
      <Panel title={t('costs.loanTerms.mortgage')}>
        {renderInput('mortgageDownPaymentPct')}
        {renderInput('mortgageYears')}
        <ChoiceRow
          label={t('costs.loanTerms.mortgageType')}
          options={MORTGAGE_TYPES.map(value => ({
            value,
            label: t(`costs.loanTerms.mortgageTypes.${value}`),
          }))}
          value={choices.mortgageType}
          onChange={mortgageType => setChoices({ mortgageType })}
        />
        {LENDER_FIELDS[choices.mortgageType].map(renderInput)}
        <ChoiceRow
          label={t('costs.loanTerms.repaymentMethod')}
          options={REPAYMENT_METHODS.map(value => ({
            value,
            label: t(`costs.loanTerms.repaymentMethods.${value}`),
          }))}
          value={choices.repaymentMethod}
          onChange={repaymentMethod => setChoices({ repaymentMethod })}
        />
      </Panel>
      <Panel title={t('costs.loanTerms.purchase')} footnote={t('costs.loanTerms.scope')}>
        <ChoiceRow
          label={t('costs.loanTerms.homeOrdinal')}
          options={HOME_ORDINALS.map(value => ({
            value,
            label: t(`costs.loanTerms.homeOrdinals.${value}`),
          }))}
          value={choices.homeOrdinal}
          onChange={homeOrdinal => setChoices({ homeOrdinal })}
        />
        {renderInput('agencyFeePct')}
      </Panel>
    </>
  );
}
