import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { useState } from 'react';

import type { MortgageType } from '../../../common/records/enums';
import type { PreferencesValues } from '../../../common/records/types';
import { pickChangedValues } from '../../domain/forms/changedValues';
import {
  clearDefaultPreferences,
  DEFAULT_PREFERENCES,
  resolvePreferences,
  type Preferences,
} from '../../domain/preferences';
import { useAppSelector } from '../storeHooks';
import { usePreferenceInputs, type PreferenceInputs } from '../forms/usePreferenceInputs';
import { selectPreferences } from '../../store/ranking/rankingSelectors';

const CHOICE_FIELDS = ['homeOrdinal', 'mortgageType', 'repaymentMethod'] as const;
const COMMON_FIELDS = ['agencyFeePct', 'mortgageDownPaymentPct', 'mortgageYears'] as const;

/** The fields that only some types of mortgage have. */
export const LENDER_FIELDS = {
  commercial: ['commercialRatePct'],
  providentFund: ['providentFundRatePct'],
  combined: ['commercialRatePct', 'providentFundRatePct', 'providentFundAmount'],
} as const satisfies Record<MortgageType, readonly string[]>;

export type LoanNumberField = (typeof COMMON_FIELDS | typeof LENDER_FIELDS.combined)[number];
type Choices = Pick<Preferences, (typeof CHOICE_FIELDS)[number]>;

export interface LoanTermsForm {
  choices: Choices;
  setChoices: (changes: Partial<Choices>) => void;
  inputs: PreferenceInputs<LoanNumberField>;
  /** The terms as entered, with defaults for blank and invalid fields. */
  terms: Preferences;
  /** Only what differs from the terms that the form opened with. */
  changes: PreferencesValues;
  validate: () => boolean;
  reset: () => void;
}

/** A default provident fund rate stays blank, so that it follows the home's ordinal and the term. */
function getNumberValues(preferences: Preferences): Record<LoanNumberField, number | null> {
  const { providentFundRatePct = null } = clearDefaultPreferences(
    preferences,
    pick(preferences, 'providentFundRatePct'),
  );
  return {
    ...pick(preferences, [...COMMON_FIELDS, ...LENDER_FIELDS.combined]),
    providentFundRatePct,
  };
}

export function useLoanTermsForm(): LoanTermsForm {
  const [initialPreferences] = useState(useAppSelector(selectPreferences));
  const initialNumbers = getNumberValues(initialPreferences);
  const [choices, setChoices] = useState(pick(initialPreferences, CHOICE_FIELDS));
  const inputs = usePreferenceInputs(initialNumbers);
  const visibleFields = [...COMMON_FIELDS, ...LENDER_FIELDS[choices.mortgageType]];
  // An invalid field that the mortgage type hides keeps its saved value.
  const values: PreferencesValues = { ...choices, ...omitBy(inputs.values, isUndefined) };

  return {
    choices,
    setChoices: changes => setChoices({ ...choices, ...changes }),
    inputs,
    terms: resolvePreferences(values),
    changes: pickChangedValues(values, { ...initialPreferences, ...initialNumbers }),
    validate: () => inputs.validate(visibleFields),
    reset: () => {
      setChoices(pick(DEFAULT_PREFERENCES, CHOICE_FIELDS));
      inputs.setValues(getNumberValues(DEFAULT_PREFERENCES));
    },
  };
}
