import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { connectFirebase } from "./core/connectFirebase";
import { createFunctions } from "./createFunctions";
import { createChatCompletionsModel } from "./services/chatCompletionsModel";
import { createGorushPushSender } from "./services/gorushPushSender";
import { createHttpPaymentGateway } from "./services/httpPaymentGateway";
import { createNominatimGeocoder } from "./services/nominatimGeocoder";
import { systemClock } from "./services/types";

setGlobalOptions({ secrets: ["DIAGNOSIS_MODEL_API_KEY", "PAYMENT_GATEWAY_SECRET"] });

const { firestore, auth } = connectFirebase(initializeApp());

export default createFunctions({
  firestore,
  services: {
    auth,
    clock: systemClock,
    diagnosisModel: createChatCompletionsModel(process.env),
    geocoder: createNominatimGeocoder(process.env),
    paymentGateway: createHttpPaymentGateway(process.env),
    pushSender: createGorushPushSender(process.env),
  },
});
