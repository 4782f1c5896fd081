import type { CollectionId } from "@commonkeep/domain/documents";
import { useEffect, useRef, useState } from "react";
import type { QuerySpec } from "../api/queries";
import logoUrl from "../assets/logo.svg";
import { useLocationHash } from "../hooks/useLocationHash";
import { usePagedQuery } from "../hooks/usePagedQuery";
import { VIEWS } from "./views";

const TOAST_DURATION_MS = 6000;

function CountBadge({ spec }: { spec: QuerySpec<CollectionId> }) {
  const { items, hasMore } = usePagedQuery(spec);
  if (items.length === 0) return null;
  return <span className="badge">{hasMore ? `${items.length}+` : items.length}</span>;
}

export function Dashboard({ email, onSignOut }: { email: string; onSignOut(): void }) {
  const hash = useLocationHash();
  const view = VIEWS.find((candidate) => candidate.hash === hash) ?? VIEWS[0];
  const headingRef = useRef<HTMLHeadingElement>(null);
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    // The card that held the focus has left the list.
    headingRef.current?.focus({ preventScroll: true });
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div className="dashboard">
      <header className="sidebar">
        <div className="brand">
          <img src={logoUrl} alt="" width={40} height={40} />
          <div>
            <strong>Commonkeep</strong>
            <p className="secondary">Platform admin</p>
          </div>
        </div>
        <nav aria-label="Console">
          {VIEWS.map((link) => (
            <a key={link.hash} href={link.hash} aria-current={link === view ? "page" : undefined}>
              {link.title}
              {link.countedSpec ? <CountBadge spec={link.countedSpec} /> : null}
            </a>
          ))}
        </nav>
        <div className="account">
          <p className="secondary">{email}</p>
          <button className="button" onClick={onSignOut}>
            Sign out
          </button>
        </div>
      </header>
      <main>
        <h1 ref={headingRef} tabIndex={-1}>
          {view.title}
        </h1>
        <p className="secondary">{view.description}</p>
        <div key={view.hash} className="list">
          {view.renderList((message) => setToast({ message }))}
        </div>
        <div role="status">{toast ? <p className="card toast">{toast.message}</p> : null}</div>
      </main>
    </div>
  );
}
