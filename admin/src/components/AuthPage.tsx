import type { ReactNode } from "react";
import logoUrl from "../assets/logo.svg";
import neighborhoodUrl from "../assets/neighborhood.svg";

/** The illustrated frame of every page that is shown without access. */
export function AuthPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="auth-page">
      <div className="auth-brand">
        <img src={logoUrl} alt="" width={72} height={72} />
        <strong>Commonkeep</strong>
        <span className="secondary">Platform admin</span>
      </div>
      <section className="card auth-card">
        <h1>{title}</h1>
        {children}
      </section>
      <img className="auth-art" src={neighborhoodUrl} alt="" />
    </main>
  );
}
