import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { buildListingEdits, getListingFieldNames } from '../../domain/forms/listingForm';
import type { ListingPrefill } from '../../domain/textImport/types';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { getNewListingSource, getSavedListingSource } from '../../store/drafts/createDrafts';
import type { Draft } from '../../services/storage/drafts';
import { saveWithPhotos } from '../../store/photos/photoThunks';
import { selectRecords } from '../../store/records/recordSelectors';
import type { RootRoutes } from '../../types/navigation';
import { showToast } from '../ui/ToastHost';
import { CarFields } from './CarFields';
import { DraftEditor } from './DraftEditor';
import { HomeFields } from './HomeFields';
import { ListingFooter } from './ListingFooter';

interface Props {
  mode: Mode;
  listingId?: string;
  prefill?: ListingPrefill;
  focusField?: string;
}

/** Detail takes the place of the editor, and of the text import that opened it. */
function replaceWithDetail(
  state: NavigationState,
  params: RootRoutes['ListingDetail'],
): NavigationAction {
  const keptRoutes = state.routes.slice(0, -1).filter(route => route.name !== 'TextImport');
  return CommonActions.reset({
    ...state,
    index: keptRoutes.length,
    routes: [...keptRoutes, { name: 'ListingDetail', params }],
  });
}

/** Creates a home or car, or edits the one with `listingId`. */
export function ListingEditor({
  mode,
  listingId,
  prefill: firstPrefill,
  focusField,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [addedCount, setAddedCount] = useState(0);
  const savedIdRef = useRef('');
  const prefill = addedCount === 0 ? firstPrefill : undefined;
  const isNew = listingId === undefined;
  // A used car's discount follows from its price when new.
  const isUsedCar = useAppSelector(
    state => selectRecords(state).car.get(listingId ?? '')?.fields.isUsed,
  );

  const saveListing = async ({ workspaceId, recordId, initialValues, values }: Draft) => {
    const submission = { mode, listingId: recordId, initialValues, values };
    const photoChanges = {
      listingId: recordId,
      initialPhotos: initialValues.photos,
      photos: values.photos,
    };
    await dispatch(
      saveWithPhotos(records => buildListingEdits(submission, records), photoChanges, workspaceId),
    );
    savedIdRef.current = recordId;
  };
  const showDetail = () => {
    showToast({ message: t('common.saved') });
    if (isNew) {
      navigation.dispatch(state =>
        replaceWithDetail(state, { mode, listingId: savedIdRef.current }),
      );
    } else navigation.goBack();
  };
  const addAnother = () => {
    showToast({ message: t('editor.savedAddNext') });
    setAddedCount(count => count + 1);
  };

  const newTitleKind = prefill ? 'review' : 'add';
  const onAddAnother = isNew ? addAnother : undefined;
  return (
    <DraftEditor
      key={addedCount}
      mode={mode}
      title={t(`editor.titles.${isNew ? newTitleKind : 'edit'}.${mode}`)}
      source={isNew ? getNewListingSource(mode, prefill) : getSavedListingSource(mode, listingId)}
      getFieldNames={values => getListingFieldNames(mode, values)}
      focusField={isUsedCar && focusField === 'discount' ? 'newCarPrice' : focusField}
      footer={<ListingFooter mode={mode} onSaved={showDetail} onAddAnother={onAddAnother} />}
      onSave={saveListing}
    >
      {mode === 'car' ? (
        <CarFields listingId={listingId} onAddAnother={onAddAnother} />
      ) : (
        <HomeFields mode={mode} listingId={listingId} />
      )}
    </DraftEditor>
  );
}
