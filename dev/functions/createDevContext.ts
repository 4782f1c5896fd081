import { connectFirebase } from "@commonkeep/functions/core/connectFirebase";
import type { ServerContext } from "@commonkeep/functions/core/types";
import { systemClock } from "@commonkeep/functions/services/types";
import type { App } from "firebase-admin/app";
import { createDevDiagnosisModel } from "./devDiagnosisModel";
import { createDevGeocoder } from "./devGeocoder";
import { createDevPaymentGateway } from "./devPaymentGateway";
import { createDevPushSender } from "./devPushSender";

export function createDevContext(app: App): ServerContext {
  const { firestore, auth } = connectFirebase(app);
  return {
    firestore,
    services: {
      auth,
      clock: systemClock,
      diagnosisModel: createDevDiagnosisModel(firestore),
      geocoder: createDevGeocoder(),
      paymentGateway: createDevPaymentGateway(firestore),
      pushSender: createDevPushSender(firestore),
    },
  };
}
