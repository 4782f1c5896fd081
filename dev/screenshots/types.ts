import type { Page } from "playwright-core";
import type { LoginName } from "../logins";
import type { SeedContext } from "../seed/seedContext";

export interface Screenshot {
  /** In kebab case and unique in its area: `detail-diagnosed`. */
  name: string;
  /** A test login, the uid of another seeded user whose e-mail is `<uid>@example.com`, or null for signed out. */
  login: LoginName | (string & {}) | null;
  /** The deep link to open, without a leading slash. A function may look up or create records. */
  path: string | ((seed: SeedContext) => Promise<string>);
  /** Keeps the in-app notification banner, which is otherwise hidden. */
  showsBanner?: boolean;
  /** Brings the opened screen into the state to capture, as a user would. */
  interact?(page: Page, seed: SeedContext): Promise<unknown>;
}
