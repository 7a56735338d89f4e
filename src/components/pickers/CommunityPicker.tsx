import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../../common/normalizeText';
import type { Community } from '../../domain/communities/matching';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useCommunitySearch } from '../../hooks/communities/useCommunitySearch';
import { describeCommunity } from '../../i18n/describeCommunity';
import { selectHomesByCommunity } from '../../store/communities/communitySelectors';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { StatusView } from '../ui/StatusView';
import { OptionRow } from './OptionRow';
import { SearchPicker } from './SearchPicker';

interface Props {
  initialQuery: string;
  selectedId?: string;
  onSelect: (community: Community) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
}

/** Completes the name of a saved community, or takes the typed name for a new one. */
export function CommunityPicker({
  initialQuery,
  selectedId,
  onSelect,
  onCreate,
  onClose,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const accent = useAccent();
  const [query, setQuery] = useState(initialQuery);
  const communities = useCommunitySearch(query);
  const homesByCommunity = useAppSelector(selectHomesByCommunity);
  const name = query.trim();
  const bestMatch = communities[0];
  const namesake =
    bestMatch && normalizeText(bestMatch.fields.name) === normalizeText(name) ? bestMatch : null;

  const selectCommunity = (community: Community) => {
    onSelect(community);
    onClose();
  };
  const createCommunity = () => {
    onCreate(name);
    onClose();
  };
  const submitQuery = () => {
    if (namesake) selectCommunity(namesake);
    else if (name !== '' && communities.length === 0) createCommunity();
  };

  const createRow = name !== '' && (
    <Panel>
      <Row
        label={t('community.create', { name })}
        icon={Plus}
        color={accent.color}
        trailing={null}
        onPress={createCommunity}
      />
    </Panel>
  );
  // A saved match is more likely meant than a new community, so the matches come first.
  const hasMatches = communities.length > 0;

  return (
    <SearchPicker
      title={t('community.pickerTitle')}
      searchLabel={t('community.search')}
      autoFocus
      query={query}
      onChangeQuery={setQuery}
      onSubmitQuery={submitQuery}
      header={hasMatches ? <SectionTitle title={t('community.saved')} /> : createRow}
      listFooter={hasMatches && createRow}
      items={communities}
      getKey={community => community.id}
      renderItem={community => (
        <OptionRow
          label={community.fields.name}
          description={describeCommunity(community.fields, i18n.language)}
          value={t('community.homeCount', { count: homesByCommunity[community.id]?.length ?? 0 })}
          isSelected={community.id === selectedId}
          onPress={() => selectCommunity(community)}
        />
      )}
      emptyState={
        name === '' ? (
          <StatusView
            icon={Building}
            title={t('community.pickerEmpty')}
            message={t('community.pickerEmptyHint')}
          />
        ) : null
      }
      onClose={onClose}
    />
  );
}
