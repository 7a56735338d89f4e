import sortBy from 'lodash/sortBy';

import { FORM_SEPARATOR, getNameSearchKey, type SearchKey } from './searchKey';
import { parseSearchQuery, type SearchQuery } from './searchQuery';

const MatchRank = { exact: 0, prefix: 1, partial: 2, none: 3 } as const;

function getMatchRank(key: SearchKey, query: SearchQuery): number {
  if (!query.isMatch(key)) return MatchRank.none;
  const formStart = FORM_SEPARATOR + query.text;
  if (key.forms.includes(formStart + FORM_SEPARATOR)) return MatchRank.exact;
  return key.forms.includes(formStart) ? MatchRank.prefix : MatchRank.partial;
}

/**
 * The items with a name that matches `query` by text, pinyin or initials. Exact matches come first,
 * then prefixes; ties keep their order. A blank query returns every item.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getNames: (item: Item) => readonly (string | null | undefined)[],
): Item[] {
  const parsedQuery = parseSearchQuery(query);
  if (parsedQuery.text === '') return [...items];

  const matches: { item: Item; rank: number }[] = [];
  for (const item of items) {
    let rank: number = MatchRank.none;
    for (const name of getNames(item)) {
      if (name) rank = Math.min(rank, getMatchRank(getNameSearchKey(name), parsedQuery));
    }
    if (rank !== MatchRank.none) matches.push({ item, rank });
  }
  return sortBy(matches, match => match.rank).map(match => match.item);
}
