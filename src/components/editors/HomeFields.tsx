import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeMode } from '../../../common/records/enums';
import { CommunityFields } from '../communities/CommunityFields';
import { Field } from '../form/Field';
import { NumberField } from '../form/NumberField';
import { Panel } from '../ui/Panel';
import { CommunityField } from './CommunityField';
import { DuplicateNotice } from './DuplicateNotice';
import { ExtraCostsField } from './ExtraCostsField';
import { FloorField } from './FloorField';
import { LayoutField } from './LayoutField';
import { MoreDetails } from './MoreDetails';
import { PersonalFields } from './PersonalFields';
import { PhotosField } from './PhotosField';
import { PlatformField } from './PlatformField';
import { TaxField } from './TaxField';

interface Props {
  mode: HomeMode;
  /** Absent for a new home. */
  listingId?: string;
}

export function HomeFields({ mode, listingId }: Props): ReactElement {
  const { t } = useTranslation();
  const isBuy = mode === 'buy';
  return (
    <>
      <Panel title={t('editor.sections.home')}>
        <CommunityField />
        <Field name={isBuy ? 'price' : 'rent'} />
        <Field name="areaSqm" />
        <LayoutField />
        <FloorField />
        <Field name="orientation" />
        {isBuy ? <TaxField /> : <Field name="rentalType" />}
      </Panel>
      {listingId === undefined && <DuplicateNotice mode={mode} />}
      <CommunityFields title={t('editor.sections.community')} editedListingId={listingId} />
      <PhotosField />
      <MoreDetails>
        <Panel title={t('editor.sections.homeDetails')}>
          <Field name="decoration" />
          <Field name="hasElevator" />
          {isBuy && <Field name="ownershipYears" />}
          {isBuy && <Field name="isSellersOnlyHome" />}
        </Panel>
        <Panel title={t('editor.sections.costs')}>
          <NumberField
            name={isBuy ? 'originalPrice' : 'originalRent'}
            label={t('fields.originalPrice')}
            placeholder={t('editor.optional')}
          />
          {!isBuy && <Field name="depositMonths" />}
          {!isBuy && <Field name="paymentMonths" />}
          <ExtraCostsField />
        </Panel>
        <Panel title={t('editor.sections.source')}>
          <PlatformField />
          <Field name="listingNo" />
          <Field name="agent" />
          <Field name="agentPhone" />
          <Field name="sourceUrl" />
        </Panel>
        <PersonalFields mode={mode} />
      </MoreDetails>
    </>
  );
}
