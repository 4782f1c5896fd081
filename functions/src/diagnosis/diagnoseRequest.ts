import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { Trigger } from "../core/types";
import { processRequest } from "./processRequest";

export const diagnoseRequest: Trigger = {
  document: "requests/{requestId}",
  eventType: "created",
  async run({ params: { requestId }, after }, context) {
    if (!requestId || !after) return;
    await processRequest(context, { ...(after as MaintenanceRequest), id: requestId });
  },
};
