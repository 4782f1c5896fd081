import "@fontsource-variable/inter/index.css";
import { StrictMode, type ReactNode } from "react";
import { createRoot } from "react-dom/client";
import type { ConsoleClient } from "./api/client";
import { AuthPage } from "./components/AuthPage";
import { Console } from "./components/Console";
import { ClientContext } from "./hooks/useClient";
import "./styles/theme.css";
import "./styles/controls.css";
import "./styles/pages.css";

function renderPage(page: ReactNode): void {
  const container = document.body.appendChild(document.createElement("div"));
  createRoot(container).render(<StrictMode>{page}</StrictMode>);
}

/** Starts the console on the connection that an entry point hands in. */
export function renderConsole(client: ConsoleClient): void {
  renderPage(
    <ClientContext value={client}>
      <Console />
    </ClientContext>,
  );
}

export function renderMissingSettings(names: readonly string[]): void {
  renderPage(
    <AuthPage title="The console isn't configured">
      <p role="alert">
        It was built without {names.join(", ")}. Set them as admin/.env.example describes, then
        build it again.
      </p>
    </AuthPage>,
  );
}
