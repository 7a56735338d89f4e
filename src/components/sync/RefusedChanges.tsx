import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDiscardableRecords } from '../../domain/sync/refusals';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectRecords } from '../../store/records/recordSelectors';
import { discardRefusedChanges, retryRefusedChanges } from '../../store/sync/refusalThunks';
import { selectRefusedRecords } from '../../store/sync/syncSelectors';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Panel } from '../ui/Panel';
import { RefusedChangeRow } from './RefusedChangeRow';

/** An import that passes a limit can leave thousands, which all have the same reason. */
const MAX_ROW_COUNT = 20;

/** The changes that wait until the user edits, sends or discards them. */
export function RefusedChanges(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const refusedRecords = useAppSelector(selectRefusedRecords);
  const retry = useAsyncAction();
  const discard = useAsyncAction();
  const [idsToDiscard, setIdsToDiscard] = useState<string[] | null>(null);
  if (refusedRecords.length === 0) return null;

  const discardableIds = getDiscardableRecords(records).map(({ id }) => id);
  const hiddenCount = refusedRecords.length - MAX_ROW_COUNT;
  const confirmDiscard = (ids: string[]) =>
    discard.runAction(async () => {
      await dispatch(discardRefusedChanges(ids));
      setIdsToDiscard(null);
    });

  return (
    <>
      <Panel
        title={t('sync.refusals.title')}
        footnote={hiddenCount > 0 ? t('sync.refusals.more', { count: hiddenCount }) : undefined}
      >
        {refusedRecords.slice(0, MAX_ROW_COUNT).map(record => (
          <RefusedChangeRow
            key={record.id}
            record={record}
            records={records}
            onDiscard={
              discardableIds.includes(record.id) ? () => setIdsToDiscard([record.id]) : undefined
            }
          />
        ))}
      </Panel>
      <Button
        label={t('sync.refusals.retry')}
        variant="secondary"
        isLoading={retry.isRunning}
        onPress={() => retry.runAction(() => dispatch(retryRefusedChanges()))}
      />
      {discardableIds.length > 1 && (
        <Button
          label={t('sync.refusals.discardAll')}
          variant="danger"
          onPress={() => setIdsToDiscard(discardableIds)}
        />
      )}
      {idsToDiscard && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('sync.refusals.confirmTitle', { count: idsToDiscard.length })}
          message={t('sync.refusals.confirmMessage')}
          confirmLabel={t('sync.refusals.discard')}
          isLoading={discard.isRunning}
          onConfirm={() => confirmDiscard(idsToDiscard)}
          onCancel={() => setIdsToDiscard(null)}
        />
      )}
    </>
  );
}
