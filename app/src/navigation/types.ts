import type { ComponentType } from "react";
import type { AccountRoute } from "./getAccountRoute";

/** How an area registers one screen of the root stack. */
export interface RouteDefinition {
  component: ComponentType;
  /** The account states in which the screen exists. */
  accountRoutes: readonly AccountRoute[];
  /** The deep link, with `:name` for each parameter that is part of it: `requests/:requestId`. */
  path: string;
}

export type AreaRoutes<Params> = Record<keyof Params, RouteDefinition>;
