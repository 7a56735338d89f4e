import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRentCosts } from '../../domain/costs/rentCosts';
import type { HomeListing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenEditor } from '../../hooks/listings/useOpenEditor';
import { joinParts } from '../../i18n/formatters';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CostCard } from './CostCard';
import { CostLine } from './CostLine';
import { CostParts, getExtraCostParts, type CostPart } from './CostParts';
import { MonthlyCostCard } from './MonthlyCostCard';

interface Props {
  listing: HomeListing;
}

export function RentCostCards({ listing: { id, fields } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openEditor = useOpenEditor();
  const costs = calculateRentCosts(fields);
  const { depositMonths, paymentMonths } = costs;
  const upfrontParts: CostPart[] = [
    {
      label: joinParts([
        t('costs.items.firstRentPayment'),
        t('scoring.months', { count: paymentMonths }),
      ]),
      amount: costs.firstRentPayment,
    },
    {
      label: joinParts([t('costs.items.deposit'), t('scoring.months', { count: depositMonths })]),
      amount: costs.deposit,
    },
    ...getExtraCostParts(fields, 'once'),
  ];

  return (
    <>
      <CostCard
        title={t('costs.figures.rent.upfrontCash')}
        total={formatters.formatMoney(costs.upfrontCash)}
      >
        <CostParts parts={upfrontParts} />
        {costs.areTermsAssumed && (
          <Notice
            message={t('costs.assumedLeaseTerms', { depositMonths, paymentMonths })}
            action={{
              label: t('costs.setLeaseTerms'),
              onPress: () => openEditor('rent', { listingId: id, focusField: 'depositMonths' }),
            }}
          />
        )}
      </CostCard>
      <MonthlyCostCard
        mode="rent"
        fields={fields}
        basePart={{ label: t('fields.rent'), amount: fields.price }}
        monthlyCost={costs.monthlyCost}
      />
      <Card>
        <CostLine
          label={t('costs.figures.rent.totalCost')}
          note={t('costs.totalCostNotes.rent')}
          quantity={formatters.formatMoney(costs.totalCost)}
        />
      </Card>
    </>
  );
}
