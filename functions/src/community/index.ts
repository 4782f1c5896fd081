import type { communityOperations } from "@commonkeep/domain/community/operations";
import type { AreaFunctions } from "../core/types";
import { cancelEvent } from "./cancelEvent";
import { countRsvps } from "./countRsvps";
import { deleteAnnouncement } from "./deleteAnnouncement";
import { deliverBroadcast } from "./deliverBroadcast";
import { removeFormerMemberRsvps } from "./removeFormerMemberRsvps";
import { saveAnnouncement } from "./saveAnnouncement";
import { saveEvent } from "./saveEvent";

export const communityFunctions = {
  operations: { saveAnnouncement, deleteAnnouncement, saveEvent, cancelEvent },
  triggers: { deliverBroadcast, countRsvps, removeFormerMemberRsvps },
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof communityOperations>;
