import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LiveResult } from "../../hooks/useLiveQuery";
import { useIsOffline } from "../../stores/sessionStore";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { useReportMirroredAt } from "./OfflineBanner";
import { Skeleton, type SkeletonShape } from "./Skeleton";

export interface QueryFallbackProps {
  query: Omit<LiveResult<unknown>, "data">;
  /** Shown when the result is ready and empty. Without it, that counts as no longer available. */
  empty?: EmptyStateProps;
  skeleton?: SkeletonShape;
  compact?: boolean;
}

/** Renders the state of a query that has nothing to show: loading, offline, failed, empty or no longer available. */
export function QueryFallback({ query, empty, skeleton = "list", compact }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.status === "ready" && empty) return <EmptyState compact={compact} {...empty} />;
  if (query.status === "ready" || query.status === "unavailable") {
    return (
      <EmptyState
        compact={compact}
        tone="neutral"
        icon="eye-off-outline"
        title={t("states.unavailableTitle")}
        message={t("states.unavailableMessage")}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        compact={compact}
        tone="neutral"
        icon="cloud-offline-outline"
        title={t("states.offlineTitle")}
        message={t("states.offlineMessage")}
      />
    );
  }
  if (query.status === "loading") return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      compact={compact}
      tone="danger"
      icon="alert-circle-outline"
      title={t("states.errorTitle")}
      message={t("states.errorMessage")}
      action={{ label: t("retry"), onPress: query.retry }}
    />
  );
}

/** Shows the age of a query's mirrored data in the screen's offline banner. */
export function useMirrorAge({ mirroredAt }: Pick<LiveResult<unknown>, "mirroredAt">): void {
  const reportMirroredAt = useReportMirroredAt();
  useEffect(() => reportMirroredAt(mirroredAt), [reportMirroredAt, mirroredAt]);
}

interface QueryViewProps<Data> extends Omit<QueryFallbackProps, "query"> {
  query: LiveResult<Data>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders `children` with a document or a non-empty list, and otherwise the query's state. */
export function QueryView<Data>({ query, children, ...fallbackProps }: QueryViewProps<Data>) {
  useMirrorAge(query);
  const { status, data } = query;
  const hasContent =
    status === "ready" &&
    data !== undefined &&
    data !== null &&
    !(Array.isArray(data) && data.length === 0);
  return hasContent ? children(data) : <QueryFallback query={query} {...fallbackProps} />;
}
