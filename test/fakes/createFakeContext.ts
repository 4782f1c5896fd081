import { connectFirebase } from "@commonkeep/functions/core/connectFirebase";
import type { ServerContext } from "@commonkeep/functions/core/types";
import { systemClock } from "@commonkeep/functions/services/types";
import type { App } from "firebase-admin/app";
import { createFakeDiagnosisModel } from "./fakeDiagnosisModel";
import { createFakeGeocoder } from "./fakeGeocoder";
import { createFakePaymentGateway } from "./fakePaymentGateway";
import { createFakePushSender } from "./fakePushSender";

export function createFakeContext(app: App): ServerContext {
  const { firestore, auth } = connectFirebase(app);
  return {
    firestore,
    services: {
      auth,
      clock: systemClock,
      diagnosisModel: createFakeDiagnosisModel(firestore),
      geocoder: createFakeGeocoder(firestore),
      paymentGateway: createFakePaymentGateway(firestore),
      pushSender: createFakePushSender(firestore),
    },
  };
}
