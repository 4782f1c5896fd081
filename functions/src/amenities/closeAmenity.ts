import { MAX_CLOSURE_COUNT, resolveClosurePeriod } from "@commonkeep/domain/amenities/schemas";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { applyAmenityToBookings } from "./applyAmenityToBookings";
import { readManagedAmenity } from "./readManagedAmenity";

export async function closeAmenity(
  { amenityId, closureId, period }: ParsedInput<"closeAmenity">,
  context: OperationContext,
): Promise<void> {
  const closedAmenity = await runAction(context, async ({ firestore, transaction, now }) => {
    const amenity = await readManagedAmenity(transaction, amenityId, context);
    const closure = { id: closureId, ...resolveClosurePeriod(period, amenity.timeZone) };
    if (closure.endsAt <= now)
      throw createRefusal("closure_in_past", `period ended at ${closure.endsAt.toISOString()}`);

    const otherClosures = amenity.closures.filter(
      ({ id, endsAt }) => id !== closureId && endsAt > now,
    );
    if (otherClosures.length >= MAX_CLOSURE_COUNT) {
      throw createRefusal(
        "too_many_closures",
        `Amenity ${amenityId} already has ${MAX_CLOSURE_COUNT} closures`,
      );
    }
    const closures = [...otherClosures, closure].sort(
      (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
    );
    transaction.update(getReference(firestore, "amenities", amenityId), { closures });
    return { ...amenity, closures };
  });
  await applyAmenityToBookings(context, closedAmenity);
}
