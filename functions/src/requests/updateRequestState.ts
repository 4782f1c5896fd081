import type { MaintenanceRequest, RequestStateFields } from "@commonkeep/domain/requests/documents";
import {
  calculateRequestState,
  type RequestStateChange,
} from "@commonkeep/domain/requests/requestState";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

type OtherFields = Partial<Omit<MaintenanceRequest, keyof RequestStateFields | "status" | "id">>;

/**
 * The only writer of a request's `status`, `pendingAction`, `urgency`, `job` summary and `timeline`.
 * `otherFields` are stored in the same write. Returns the updated request.
 */
export function updateRequestState(
  { firestore, transaction, now }: Action,
  request: MaintenanceRequest,
  change: RequestStateChange,
  otherFields: OtherFields = {},
): MaintenanceRequest {
  const fields = {
    ...otherFields,
    ...calculateRequestState({ ...request, ...otherFields }, change, now),
  };
  transaction.update(getReference(firestore, "requests", request.id).withConverter(null), fields);
  return { ...request, ...fields };
}
