import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import { useCallback, useEffect, useState } from "react";
import isEqual from "react-fast-compare";
import { subscribeToDocuments } from "../api/firestoreReads";
import { getMirrorKey, type DocumentSpec, type QuerySpec } from "../api/queries";
import { useServices } from "../services/useServices";
import { findMirroredDocument, readMirror, removeMirror, writeMirror } from "../storage/mirror";
import { useSessionStore } from "../stores/sessionStore";
import { useStableValue } from "./useStableValue";

export interface LiveResult<Data> {
  /** `unavailable`: access was denied. A document that does not exist is `ready` with no data. */
  status: "loading" | "ready" | "error" | "unavailable";
  data: Data;
  /** When the data was saved, while it comes from the offline mirror; null once the server has answered. */
  mirroredAt: Date | null;
  retry(): void;
}

export interface LiveQuery<Item> extends LiveResult<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

interface ListenerState<Item> extends Omit<LiveResult<Item[]>, "retry"> {
  /** The spec that the state belongs to. */
  specKey: string;
  loadedPageCount: number;
}

const MAX_MIRRORED_DOCUMENT_COUNT = 100;
const NO_DOCUMENTS: never[] = [];
const LOADING_STATE: ListenerState<never> = {
  specKey: "",
  status: "loading",
  data: NO_DOCUMENTS,
  mirroredAt: null,
  loadedPageCount: 0,
};

/** Keeps the identity of unchanged documents, so that memoized rows do not render again. */
function reuseUnchanged<Item extends { id: string }>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const merged = next.map((item) => {
    const previousItem = previousById.get(item.id);
    return previousItem && isEqual(previousItem, item) ? previousItem : item;
  });
  return merged.length === previous.length &&
    merged.every((item, index) => item === previous[index])
    ? previous
    : merged;
}

async function readMirroredResult(uid: string, spec: QuerySpec | DocumentSpec) {
  const listedCopy =
    "documentId" in spec
      ? await findMirroredDocument(uid, spec.collectionPath, spec.documentId)
      : undefined;
  return listedCopy ?? readMirror(uid, getMirrorKey(spec));
}

function useListener<Id extends CollectionId>(inputSpec: QuerySpec<Id> | DocumentSpec<Id> | null) {
  type Item = Documents[Id];
  const { firebase } = useServices();
  const uid = useSessionStore((session) => session.uid);
  const spec = useStableValue(inputSpec);
  const specKey = JSON.stringify([uid, spec]);
  const [storedState, setState] = useState<ListenerState<Item>>(LOADING_STATE);
  const [paging, setPaging] = useState({ specKey, pageCount: 1 });
  const [attemptCount, setAttemptCount] = useState(0);
  const pageCount = paging.specKey === specKey ? paging.pageCount : 1;

  useEffect(() => {
    if (!spec || !uid) return undefined;
    let isActive = true;
    let hasServerResult = false;

    void readMirroredResult(uid, spec).then((entry) => {
      if (!entry || !isActive || hasServerResult) return;
      const data = entry.documents as unknown as Item[];
      setState((state) =>
        state.specKey === specKey
          ? state
          : { specKey, status: "ready", data, mirroredAt: entry.savedAt, loadedPageCount: 1 },
      );
    });

    const unsubscribe = subscribeToDocuments(
      firebase,
      spec,
      pageCount,
      ({ documents, metadata }) => {
        // Until the server has answered, the SDK's cache is empty or partial and must not replace the mirror.
        if (metadata.fromCache && !hasServerResult) return;
        hasServerResult = true;
        setState((state) => ({
          specKey,
          status: "ready",
          data: reuseUnchanged(state.data, documents),
          mirroredAt: null,
          loadedPageCount: pageCount,
        }));
        const isConfirmed = !metadata.fromCache && !metadata.hasPendingWrites;
        if (isConfirmed)
          void writeMirror(
            uid,
            getMirrorKey(spec),
            documents.slice(0, MAX_MIRRORED_DOCUMENT_COUNT),
          );
      },
      (error) => {
        hasServerResult = true;
        const isDenied = error.code === "permission-denied";
        if (isDenied) void removeMirror(uid, getMirrorKey(spec));
        setState({ ...LOADING_STATE, specKey, status: isDenied ? "unavailable" : "error" });
      },
    );
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [firebase, uid, spec, specKey, pageCount, attemptCount]);

  const retry = useCallback(() => {
    setState(LOADING_STATE);
    setAttemptCount((count) => count + 1);
  }, []);

  const { status, data, mirroredAt, loadedPageCount } =
    storedState.specKey === specKey ? storedState : LOADING_STATE;
  const loadMore = useCallback(() => {
    if (pageCount === loadedPageCount) setPaging({ specKey, pageCount: pageCount + 1 });
  }, [specKey, pageCount, loadedPageCount]);
  return { status: spec ? status : "ready", data, mirroredAt, retry, loadedPageCount, loadMore };
}

/** Listens to a query page by page, starting from the offline mirror. A null `spec` is ready and empty. */
export function useLiveQuery<Id extends CollectionId>(
  spec: QuerySpec<Id> | null,
): LiveQuery<Documents[Id]> {
  const { loadedPageCount, ...result } = useListener(spec);
  const hasMore =
    spec !== null && loadedPageCount > 0 && result.data.length >= spec.pageSize * loadedPageCount;
  return { ...result, hasMore };
}

/** Listens to one document, starting from the offline mirror. A null `spec` is ready with no data. */
export function useLiveDocument<Id extends CollectionId>(
  spec: DocumentSpec<Id> | null,
): LiveResult<Documents[Id] | undefined> {
  const { status, data, mirroredAt, retry } = useListener(spec);
  return { status, data: data[0], mirroredAt, retry };
}
