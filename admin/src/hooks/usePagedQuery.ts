import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import { useEffect, useState } from "react";
import type { QuerySpec } from "../api/queries";
import { subscribeToQuery } from "../api/subscribeToQuery";
import { useClient } from "./useClient";

const PAGE_SIZE = 20;
const LOAD_TIMEOUT_MS = 20_000;

interface QueryState<Item> {
  status: "loading" | "ready" | "error";
  items: Item[];
  hasMore: boolean;
}

const LOADING_STATE: QueryState<never> = { status: "loading", items: [], hasMore: false };

/** Listens to `spec`, which must be a module constant, page by page. */
export function usePagedQuery<Id extends CollectionId>(spec: QuerySpec<Id>) {
  const client = useClient();
  const [state, setState] = useState<QueryState<Documents[Id]>>(LOADING_STATE);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const onError = () => setState({ ...LOADING_STATE, status: "error" });
    const timer = setTimeout(onError, LOAD_TIMEOUT_MS);
    // One more than is shown tells whether another page exists.
    const unsubscribe = subscribeToQuery(client, spec, maxCount + 1, {
      onDocuments(documents) {
        clearTimeout(timer);
        const hasMore = documents.length > maxCount;
        setState({ status: "ready", items: documents.slice(0, maxCount), hasMore });
      },
      onError,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [client, spec, maxCount, attemptCount]);

  return {
    ...state,
    loadMore: () => setMaxCount(state.items.length + PAGE_SIZE),
    retry() {
      setState(LOADING_STATE);
      setAttemptCount(attemptCount + 1);
    },
  };
}
