import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import type { Listing } from '../../domain/listings/types';
import { useAccent } from '../../hooks/useAccent';
import type { ListingSelection } from '../../hooks/listings/useListingSelection';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { TabHeader } from '../ui/TabHeader';

interface Props {
  mode: Mode;
  selection: ListingSelection;
  visibleListings: readonly Listing[];
}

export function SelectionHeader({ mode, selection, visibleListings }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const count = selection.selectedListings.length;
  const isAllSelected = count > 0 && count === visibleListings.length;
  return (
    <TabHeader
      title={t(`modes.${mode}`)}
      overline={
        <AppText variant="overline" color={accent.color} aria-live="polite">
          {t(`list.selectedCount.${mode}`, { count })}
        </AppText>
      }
      actions={
        <>
          <Chip
            label={t(isAllSelected ? 'list.selectNone' : 'list.selectAll')}
            onPress={() => selection.selectOnly(isAllSelected ? [] : visibleListings)}
          />
          <IconButton label={t('list.endSelection')} icon={X} onPress={selection.endSelection} />
        </>
      }
    />
  );
}
