import throttle from 'lodash/throttle';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { StoredRecord } from '../../domain/records/types';
import { hasApiErrorCode } from '../../services/api/errors';
import { DEFAULT_RETRY_AFTER_MS } from '../../services/commute/mapApi';
import type { LocationProposal } from '../../services/commute/proposeLocation';
import { proposeLocations } from '../../store/commute/placeThunks';
import { useMapQuery, type MapQuery } from './useMapQuery';

/** By community id. Null means that nothing matched; a community still to be searched is absent. */
type LocationProposals = ReadonlyMap<string, LocationProposal | null>;

interface ProposalSearch {
  proposals: LocationProposals;
  /** What interrupted the search. After a rate limit or a reconnection it resumes by itself. */
  error?: unknown;
  retry: () => void;
}

const RENDER_INTERVAL_MS = 200;

export function useLocationProposals(
  communities: readonly StoredRecord<'community'>[],
): ProposalSearch {
  const results = useRef(new Map<string, LocationProposal | null>());
  const [proposals, setProposals] = useState<LocationProposals>(new Map());
  const [publishResults] = useState(() =>
    throttle(() => setProposals(new Map(results.current)), RENDER_INTERVAL_MS),
  );

  const query = useCallback<MapQuery<void>>(
    signal => {
      const remaining = communities.filter(community => !results.current.has(community.id));
      const addResult = (communityId: string, proposal: LocationProposal | null) => {
        results.current.set(communityId, proposal);
        publishResults();
      };
      return proposeLocations(remaining, addResult, signal);
    },
    [communities, publishResults],
  );
  const { error, retry } = useMapQuery(query);

  useEffect(() => publishResults.cancel, [publishResults]);
  useEffect(() => {
    if (!hasApiErrorCode(error, 'rateLimited')) return;
    const timeout = setTimeout(retry, error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [error, retry]);

  return { proposals, error, retry };
}
