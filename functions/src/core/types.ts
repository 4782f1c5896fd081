import type { OperationName, OperationOutput, ParsedInput } from "@commonkeep/domain/operations";
import type { Firestore } from "firebase-admin/firestore";
import type { Services } from "../services/types";

/** What triggers and scheduled jobs receive. */
export interface ServerContext {
  firestore: Firestore;
  services: Services;
}

export interface OperationContext extends ServerContext {
  uid: string;
  email: string | null;
  isPlatformAdmin: boolean;
}

export type OperationHandlers<Names extends OperationName> = {
  [Name in Names]: (
    input: ParsedInput<Name>,
    context: OperationContext,
  ) => Promise<OperationOutput<Name>>;
};

export interface TriggerEvent {
  /** The wildcard values of `Trigger.document`. */
  params: Record<string, string>;
  /** Document data at the time of the write, with timestamps as `Date`s. It may be stale on delivery. */
  before: unknown;
  after: unknown;
}

/** A Firestore trigger. Events arrive at least once and in any order, so `run` must be idempotent. */
export interface Trigger {
  document: string;
  eventType: "created" | "updated" | "deleted" | "written";
  run(event: TriggerEvent, context: ServerContext): Promise<void>;
}

export interface ScheduledJob {
  intervalMinutes: number;
  run(context: ServerContext): Promise<void>;
}

export interface AreaFunctions<Names extends OperationName> {
  operations: OperationHandlers<Names>;
  triggers: Record<string, Trigger>;
  scheduledJobs: Record<string, ScheduledJob>;
}
