import type { OperationInput, OperationName } from "@commonkeep/domain/operations";
import type { Community, Provider } from "../factories/people";
import type { Caller, TestServer } from "../support/testServer";

/**
 * `neighbor` is a member in another unit, `otherManager` manages another organization, and
 * `outsider` has a user profile (role `member`) and no membership.
 */
export type ActorName =
  | "manager"
  | "member"
  | "neighbor"
  | "otherManager"
  | "provider"
  | "otherProvider"
  | "outsider"
  | "platformAdmin";

export interface ScenarioFixture {
  server: TestServer;
  /** A landlord company, so that inspections apply. */
  community: Community;
  provider: Provider;
  actors: Record<ActorName, Caller>;
}

/** One valid call of an operation. The authorization matrix and the benchmark both run it. */
export interface Scenario<Name extends OperationName = OperationName> {
  /** Who may make this call; the first one makes it. Everyone else must be refused with nothing changed. */
  allowedActors: ActorName[];
  /** Stores what the call needs and returns its input. It is run repeatedly on the same fixture. */
  prepare(fixture: ScenarioFixture): Promise<OperationInput<Name>>;
  /** True if the operation calls an outside service; the benchmark lists those apart. */
  callsService?: boolean;
}

export type Scenarios<Names extends OperationName> = { [Name in Names]: Scenario<Name> };
