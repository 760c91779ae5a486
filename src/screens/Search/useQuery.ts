import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_QUERY_LENGTH } from '../../store/law/terms';
import type { SearchRequest } from '../../store/search/searchApi';
import type { SearchView } from '../../store/search/types';

/** Long enough that no keystroke waits for the navigator to redraw. */
const REST_MS = 1500;

export interface Query {
  request: SearchRequest;
  /** What was last put in the field, other than by typing. */
  filled: { text: string; generation: number };
  type: (text: string) => void;
  fill: (text: string) => void;
  filter: (view: SearchView) => void;
  /** Puts a query in the address at once, before another screen covers this one. */
  keep: (text: string) => void;
}

/** What is being searched for. The address has it too, so that a reload or Back brings it again. */
export function useQuery(inAddress = ''): Query {
  const navigation = useNavigation<{ setParams(params: { q?: string }): void }>();
  const [request, setRequest] = useState<SearchRequest>({ query: inAddress, filter: 'auto' });
  const [filled, setFilled] = useState({ text: inAddress, generation: 0 });

  const kept = useRef(inAddress);
  const keep = useCallback(
    (text: string) => {
      if (text === kept.current || text.length > MAX_QUERY_LENGTH) return;
      kept.current = text;
      navigation.setParams({ q: text || undefined });
    },
    [navigation],
  );

  const type = (query: string): void =>
    setRequest((last) => ({ query, filter: query.trim() ? last.filter : 'auto' }));
  const fill = (text: string): void => {
    setFilled(({ generation }) => ({ text, generation: generation + 1 }));
    setRequest({ query: text, filter: 'auto' });
    keep(text);
  };

  useEffect(() => {
    const timer = setTimeout(() => keep(request.query), REST_MS);
    return () => clearTimeout(timer);
  }, [keep, request.query]);

  const filter = useCallback(
    (view: SearchView) => setRequest(({ query }) => ({ query, filter: view })),
    [],
  );

  const follow = useEffectEvent(() => {
    if (inAddress === kept.current) return;
    kept.current = inAddress;
    // Another screen that opens Search with no query leaves the last one in the field.
    if (inAddress) fill(inAddress);
    else keep(request.query);
  });
  useEffect(() => follow(), [inAddress]);

  return {
    request,
    filled,
    type,
    fill,
    filter,
    keep,
  };
}
