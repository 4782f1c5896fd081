import type { Category, Trade, Urgency } from "@commonkeep/domain/common/trades";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { getReference } from "@commonkeep/functions/core/documents";
import { requireDocument } from "@commonkeep/functions/core/refusals";
import type { LoginName } from "../logins";
import { backdateSeed } from "./backdateSeed";
import { fileRequest, type RequestFiling } from "./fileRequest";
import type { SeedContext } from "./seedContext";

export interface Classification {
  category: Category;
  suggestedTrade: Trade;
  urgency?: Urgency;
}

export interface ApprovedRequestSeed extends Omit<RequestFiling, "locationInUnit" | "status"> {
  manager: LoginName;
  locationInUnit?: string;
  /** Replaces the model's title. */
  title?: string;
  /** The manager sets it if the model's diagnosis differs. */
  classification?: Classification;
}

/** Files a request half an hour before the seed's clock, and approves it at that clock. Returns its id. */
export async function seedApprovedRequest(
  seed: SeedContext,
  { manager, title, classification, locationInUnit = "", ...filing }: ApprovedRequestSeed,
): Promise<string> {
  const requestId = await fileRequest(backdateSeed(seed, 0.5), { locationInUnit, ...filing });
  const reference = getReference(seed.firestore, "requests", requestId);
  const request = requireDocument((await reference.get()).data(), `request ${requestId}`);
  if (title)
    await reference.update({ title, searchTokens: buildSearchTokens({ ...request, title }) });

  const urgency = classification?.urgency ?? request.urgency ?? "normal";
  const isClassified =
    request.diagnosis?.category === classification?.category &&
    request.diagnosis?.suggestedTrade === classification?.suggestedTrade &&
    request.urgency === urgency;
  if (classification && !isClassified)
    await seed.call(manager, "classifyRequest", { requestId, ...classification, urgency });
  await seed.call(manager, "approveRequest", { requestId });
  return requestId;
}
