import { createContext, use } from "react";
import type { ConsoleClient } from "../api/client";

export const ClientContext = createContext<ConsoleClient | null>(null);

export function useClient(): ConsoleClient {
  const client = use(ClientContext);
  if (!client) throw new Error("useClient requires a ClientContext provider");
  return client;
}
