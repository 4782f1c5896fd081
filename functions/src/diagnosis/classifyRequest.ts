import {
  CLASSIFIABLE_STATUSES,
  getClassification,
  listChangedFields,
} from "@commonkeep/domain/diagnosis/diagnosisState";
import type { Classification } from "@commonkeep/domain/diagnosis/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedRequest } from "../requests/readManagedRequest";
import { updateRequestState } from "../requests/updateRequestState";
import { processRequest } from "./processRequest";
import { notifyEmergencyOnce } from "./requestNotifications";

const MAX_EDIT_COUNT = 20;

export async function classifyRequest(
  { requestId, likelyCause, ...selection }: ParsedInput<"classifyRequest">,
  context: OperationContext,
): Promise<void> {
  const classifiedRequest = await runAction(context, async (action) => {
    const { request, manager, organization } = await readManagedRequest(
      action,
      requestId,
      context.uid,
    );
    const before = getClassification(request);
    const retainedCause = before?.category === selection.category ? before.likelyCause : "";
    const after: Classification = { ...selection, likelyCause: likelyCause ?? retainedCause };
    const isUnchanged = before !== null && listChangedFields(before, after).length === 0;
    if (isUnchanged && request.diagnosis?.source === "manual") return request;
    requireStatus(request, CLASSIFIABLE_STATUSES);

    const edit = { actorName: manager.displayName, at: action.now, before, after };
    const diagnosis = { ...after, requestId, confidence: 1, source: "manual" } as const;
    const updatedRequest = updateRequestState(
      action,
      request,
      {
        status: request.status === "submitted" ? "diagnosed" : request.status,
        urgency: after.urgency,
        timelineEntry: { event: "classified", actorName: manager.displayName },
      },
      {
        diagnosis,
        diagnosisStatus: "ready",
        diagnosisFailure: null,
        originalDiagnosis:
          request.diagnosis?.source === "ai" ? request.diagnosis : request.originalDiagnosis,
        diagnosisEdits: [...(request.diagnosisEdits ?? []), edit].slice(-MAX_EDIT_COUNT),
      },
    );
    notifyEmergencyOnce(action, updatedRequest, organization.managerIds);
    return updatedRequest;
  });
  // `processMissedRequests` sees only submitted requests, so a missed intake is completed here.
  await processRequest(context, classifiedRequest);
}
