import type { DiagnosisStatus } from "@commonkeep/domain/diagnosis/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { updateRequestState } from "../requests/updateRequestState";
import type { ModelResult } from "./callDiagnosisModel";
import { notifyEmergencyOnce } from "./requestNotifications";

/** Stores `result` unless the request has left status `submitted`. Returns the resulting `diagnosisStatus`. */
export function recordModelResult(
  context: ServerContext,
  { id: requestId, orgId }: Pick<MaintenanceRequest, "id" | "orgId">,
  result: ModelResult,
): Promise<DiagnosisStatus> {
  const requestReference = getReference(context.firestore, "requests", requestId);
  return runAction(context, async (action) => {
    const [request, organization] = await readDocuments(
      action.transaction,
      requestReference,
      getReference(context.firestore, "organizations", orgId),
    );
    if (request?.status !== "submitted") return request?.diagnosisStatus ?? "unavailable";

    if ("failure" in result) {
      action.transaction.update(requestReference, {
        diagnosisStatus: "unavailable",
        diagnosisFailure: result.failure,
      });
      return "unavailable";
    }

    const { title, ...answer } = result.answer;
    const fields = {
      title,
      diagnosis: { ...answer, requestId, source: "ai" },
      diagnosisStatus: "ready",
      diagnosisFailure: null,
    } as const;
    const updatedRequest = updateRequestState(
      action,
      request,
      {
        status: "diagnosed",
        urgency: request.hazards?.length ? "emergency" : answer.urgency,
        timelineEntry: { event: "diagnosed", actorName: null },
      },
      { ...fields, searchTokens: buildSearchTokens({ ...request, ...fields }) },
    );
    notifyEmergencyOnce(action, updatedRequest, organization?.managerIds ?? []);
    return "ready";
  });
}
