import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import { Fragment, type ReactNode } from "react";
import type { QuerySpec } from "../api/queries";
import { usePagedQuery } from "../hooks/usePagedQuery";

const ICON_PATHS = { check: "m5 12.5 4.5 4.5L19 7.5", alert: "M12 5v9m0 4.5v.1" };

interface ListMessageProps {
  icon: keyof typeof ICON_PATHS;
  title: string;
  message: string;
  children?: ReactNode;
}

function ListMessage({ icon, title, message, children }: ListMessageProps) {
  return (
    <div className="list-message">
      <svg className={icon === "alert" ? "danger" : "primary"} viewBox="0 0 24 24" aria-hidden>
        <path d={ICON_PATHS[icon]} />
      </svg>
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </div>
  );
}

interface PagedListProps<Id extends CollectionId> {
  spec: QuerySpec<Id>;
  empty: { title: string; message: string };
  renderItem(item: Documents[Id]): ReactNode;
}

/** A live list with its loading, error and empty states. Give it a new `key` when `spec` changes. */
export function PagedList<Id extends CollectionId>({
  spec,
  empty,
  renderItem,
}: PagedListProps<Id>) {
  const { status, items, hasMore, loadMore, retry } = usePagedQuery(spec);
  if (status === "loading")
    return <div className="card skeleton" role="progressbar" aria-label="Loading" />;
  if (status === "error") {
    return (
      <ListMessage
        icon="alert"
        title="We couldn't load this"
        message="Check your connection and try again."
      >
        <button className="button primary" onClick={retry}>
          Try again
        </button>
      </ListMessage>
    );
  }
  if (items.length === 0) return <ListMessage icon="check" {...empty} />;
  return (
    <>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {hasMore ? (
        <button className="button" onClick={loadMore}>
          Show more
        </button>
      ) : null}
    </>
  );
}
