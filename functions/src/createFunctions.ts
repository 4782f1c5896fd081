import { convertTimestamps } from "@commonkeep/domain/common/timestamps";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from "firebase-functions/firestore";
import { onCall } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { executeOperation, isOperationName } from "./core/executeOperation";
import { createRefusal } from "./core/refusals";
import type { ServerContext, Trigger } from "./core/types";
import { createPhotoFunctions } from "./photos";
import { scheduledJobs, triggers } from "./registry";

const BACKGROUND_TIMEOUT_SECONDS = 540;

function createOperationRouter(context: ServerContext) {
  return onCall({ memory: "512MiB" }, ({ auth, data, rawRequest }) => {
    if (!auth) throw createRefusal("unauthenticated", "The call carries no valid ID token");
    const name = rawRequest.path.split("/").at(-1) ?? "";
    if (!isOperationName(name))
      throw createRefusal(
        "not_found",
        `No operation is named ${JSON.stringify(name.slice(0, 80))}`,
      );
    return executeOperation(name, data, {
      ...context,
      uid: auth.uid,
      email: auth.token.email ?? null,
      isPlatformAdmin: auth.token.platformAdmin === true,
    });
  });
}

function createTriggerFunction(trigger: Trigger, context: ServerContext) {
  const options = {
    document: trigger.document,
    retry: true,
    timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
  };
  const runTrigger = (
    params: Record<string, string>,
    before?: DocumentSnapshot,
    after?: DocumentSnapshot,
  ) =>
    trigger.run(
      {
        params,
        before: convertTimestamps(before?.data()),
        after: convertTimestamps(after?.data()),
      },
      context,
    );

  switch (trigger.eventType) {
    case "created":
      return onDocumentCreated(options, ({ params, data }) => runTrigger(params, undefined, data));
    case "deleted":
      return onDocumentDeleted(options, ({ params, data }) => runTrigger(params, data));
    case "updated":
      return onDocumentUpdated(options, ({ params, data }) =>
        runTrigger(params, data?.before, data?.after),
      );
    case "written":
      return onDocumentWritten(options, ({ params, data }) =>
        runTrigger(params, data?.before, data?.after),
      );
  }
}

/** Returns every Cloud Function by its deployed name. Each entry point calls this with its own services. */
export function createFunctions(context: ServerContext): Record<string, unknown> {
  const functions: Record<string, unknown> = {
    runOperation: createOperationRouter(context),
    ...createPhotoFunctions(context),
  };
  for (const [name, trigger] of Object.entries(triggers)) {
    functions[name] = createTriggerFunction(trigger, context);
  }
  for (const [name, job] of Object.entries(scheduledJobs)) {
    const options = {
      schedule: `every ${job.intervalMinutes} minutes`,
      timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
    };
    functions[name] = onSchedule(options, () => job.run(context));
  }
  return functions;
}
