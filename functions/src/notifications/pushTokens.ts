import type { User } from "@commonkeep/domain/accounts/documents";
import type { PushDevice } from "@commonkeep/domain/notifications/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext, Trigger } from "../core/types";

const MAX_DEVICE_COUNT = 5;

function getOwnerReference(firestore: Firestore, token: string) {
  const tokenHash = createHash("sha256").update(token).digest("hex");
  return getReference(firestore, "pushTokenOwners", tokenHash);
}

function listOtherDevices(user: User, token: string): PushDevice[] {
  return (user.pushDevices ?? []).filter((device) => device.token !== token);
}

function writeDevices({ firestore, transaction }: Action, user: User, pushDevices: PushDevice[]) {
  transaction.update(getReference(firestore, "users", user.id), {
    pushDevices,
    pushToken: pushDevices[0]?.token ?? null,
  });
}

/** Attaches a device to the caller, and detaches it from the account that held it before. */
export function savePushToken(device: ParsedInput<"savePushToken">, context: OperationContext) {
  const { uid } = context;
  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const ownerReference = getOwnerReference(firestore, device.token);
    const [storedUser, owner] = await readDocuments(
      transaction,
      getReference(firestore, "users", uid),
      ownerReference,
    );
    const user = requireDocument(storedUser, `user ${uid}`);
    if (owner && owner.userId !== uid) {
      const previousReference = getReference(firestore, "users", owner.userId);
      const [previousUser] = await readDocuments(transaction, previousReference);
      if (previousUser)
        writeDevices(action, previousUser, listOtherDevices(previousUser, device.token));
    }
    const devices = [device, ...listOtherDevices(user, device.token)];
    writeDevices(action, user, devices.slice(0, MAX_DEVICE_COUNT));
    for (const { token } of devices.slice(MAX_DEVICE_COUNT))
      transaction.delete(getOwnerReference(firestore, token));
    transaction.set(ownerReference, { id: ownerReference.id, userId: uid });
  });
}

/** Detaches a device from the caller. A token that the caller does not hold is left alone. */
export function deletePushToken(
  { token }: ParsedInput<"deletePushToken">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const [user] = await readDocuments(transaction, getReference(firestore, "users", context.uid));
    if (!user?.pushDevices?.some((device) => device.token === token)) return;
    writeDevices(action, user, listOtherDevices(user, token));
    transaction.delete(getOwnerReference(firestore, token));
  });
}

/** Deletes the ownership records of a deleted account's tokens. */
export const releasePushTokens: Trigger = {
  document: "users/{userId}",
  eventType: "deleted",
  async run({ params }, { firestore }) {
    const owners = getCollection(firestore, "pushTokenOwners").where("userId", "==", params.userId);
    const { docs } = await owners.get();
    await Promise.all(
      docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
    );
  },
};
