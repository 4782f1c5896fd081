import type { AffectedBookings } from "@commonkeep/domain/amenities/operations";
import type { OperationInput } from "@commonkeep/domain/operations";
import { useState } from "react";
import { useOperation } from "../useOperation";

export interface PendingChange {
  affected: AffectedBookings;
  apply(): Promise<void>;
}

/** Holds back a change that would cancel bookings, so that `AffectedBookingsSheet` can list them first. */
export function useAmenityChange() {
  const listAffectedBookings = useOperation("listAffectedBookings");
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);

  /** Calls `apply` at once if `change` affects no booking. */
  async function requestChange(
    change: OperationInput<"listAffectedBookings">,
    apply: PendingChange["apply"],
  ): Promise<void> {
    const affected = await listAffectedBookings(change);
    if (affected.totalCount === 0) await apply();
    else setPendingChange({ affected, apply });
  }

  return { requestChange, pendingChange, dismissChange: () => setPendingChange(null) };
}
