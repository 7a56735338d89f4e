import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { colors, spacing } from '../../constants/theme';
import type { Refusal, WorkspaceRecords } from '../../domain/records/types';
import { findRecordName, findSubjectRecord } from '../../domain/sync/recordSubject';
import type { RefusedRecord } from '../../domain/sync/refusals';
import { getIssueMessage } from '../../i18n/errorMessages';
import { joinParts } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface Props {
  record: RefusedRecord;
  records: WorkspaceRecords;
  /** Absent if the change cannot be discarded. */
  onDiscard?: () => void;
}

function describeRefusal({ code, issues }: Refusal, t: TFunction): string {
  const issueTexts = issues?.map(issue =>
    t('sync.refusals.issue', {
      field: t(`fields.${issue.field}`, { defaultValue: issue.field }),
      issue: getIssueMessage(issue, t),
    }),
  );
  const defaultValue = t('sync.refusals.reasons.invalidChange');
  return (
    issueTexts?.join('\n') || t(`sync.refusals.reasons.${code}`, { limits: LIMITS, defaultValue })
  );
}

export function RefusedChangeRow({ record, records, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = findSubjectRecord(records, record);
  const focusField = record.refusal.issues?.[0]?.field;

  const openEditor = () => {
    switch (subject?.type) {
      case 'home':
        return navigation.navigate('HomeEditor', {
          mode: subject.fields.mode,
          listingId: subject.id,
          focusField,
        });
      case 'car':
        return navigation.navigate('CarEditor', { listingId: subject.id, focusField });
      case 'community':
        return navigation.navigate('CommunityEditor', { communityId: subject.id });
      case 'destination':
        return navigation.navigate('Destinations');
    }
  };

  return (
    <View style={styles.row}>
      <AppText variant="strong">
        {joinParts([
          t(`sync.refusals.types.${record.type}`),
          subject && findRecordName(records, subject),
        ])}
      </AppText>
      <AppText variant="caption" color={colors.warning}>
        {describeRefusal(record.refusal, t)}
      </AppText>
      <View style={styles.actions}>
        {subject && <Button label={t('common.edit')} variant="text" onPress={openEditor} />}
        {onDiscard && (
          <Button label={t('sync.refusals.discard')} variant="text" onPress={onDiscard} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: 12, paddingHorizontal: spacing.card },
  actions: {
    minHeight: 10,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.section,
  },
});
