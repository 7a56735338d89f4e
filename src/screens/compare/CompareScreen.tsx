import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ComparePicker } from '../../components/compare/ComparePicker';
import { ComparisonPage } from '../../components/compare/ComparisonPage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { MIN_COMPARED_COUNT } from '../../domain/compare/compareRows';
import { useAppSelector } from '../../hooks/storeHooks';
import { ModeContext } from '../../hooks/useAccent';
import { useOpenEditor } from '../../hooks/listings/useOpenEditor';
import { selectListing, selectListings } from '../../store/listings/listingSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function CompareScreen({ navigation, route }: RootScreenProps<'Compare'>): ReactElement {
  const { mode, listingIds } = route.params;
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  // A listing that is deleted while this screen is open drops out of the comparison.
  const listings = useAppSelector(
    state => listingIds.flatMap(id => selectListing(state, mode, id) ?? []),
    shallowEqual,
  );
  const hasCandidates = useAppSelector(
    state => selectListings(state, mode).length >= MIN_COMPARED_COUNT,
  );
  const isComplete = listings.length >= MIN_COMPARED_COUNT;
  const [isPicking, setIsPicking] = useState(!isComplete && hasCandidates);

  const confirmListings = (ids: string[]) => {
    navigation.setParams({ listingIds: ids });
    setIsPicking(false);
  };

  return (
    <ModeContext value={mode}>
      {isComplete ? (
        <ComparisonPage listings={listings} onChangeListings={() => setIsPicking(true)} />
      ) : (
        <Screen mode={mode} backdrop="top">
          <StatusView
            icon={Columns3}
            title={t(hasCandidates ? 'compare.incomplete' : 'compare.tooFew')}
            message={t('compare.incompleteHint')}
          >
            {hasCandidates ? (
              <Button label={t('compare.picker.title')} onPress={() => setIsPicking(true)} />
            ) : (
              <Button label={t('compare.addAnother')} onPress={() => openEditor(mode)} />
            )}
          </StatusView>
        </Screen>
      )}
      {isPicking && (
        <ComparePicker
          mode={mode}
          comparedListings={listings}
          onConfirm={confirmListings}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ModeContext>
  );
}
