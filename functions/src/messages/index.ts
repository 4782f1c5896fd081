import type { messageOperations } from "@commonkeep/domain/messages/operations";
import type { AreaFunctions } from "../core/types";
import { getOrCreateThread } from "./getOrCreateThread";
import { processMessage } from "./processMessage";
import { processReadMarker } from "./processReadMarker";
import { reportMessage } from "./reportMessage";
import { resolveMessageReport } from "./resolveMessageReport";
import { routingTriggers } from "./routingTriggers";
import { setProviderBlocked } from "./setProviderBlocked";

export const messageFunctions = {
  operations: { getOrCreateThread, reportMessage, resolveMessageReport, setProviderBlocked },
  triggers: { processMessage, processReadMarker, ...routingTriggers },
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof messageOperations>;
