import { onCall, onRequest } from "firebase-functions/https";
import { createRefusal } from "../core/refusals";
import type { ServerContext } from "../core/types";
import { getPhoto } from "./getPhoto";
import { uploadPhoto } from "./uploadPhoto";

export function createPhotoFunctions(context: ServerContext) {
  return {
    // Decoding is memory-bound, so one instance takes few uploads at a time.
    uploadPhoto: onCall({ memory: "1GiB", concurrency: 8 }, ({ auth, data }) => {
      if (!auth) throw createRefusal("unauthenticated", "The call carries no valid ID token");
      return uploadPhoto(data, auth.uid, context);
    }),
    // Like a callable, it accepts any origin: access depends on the bearer token, never on a cookie.
    getPhoto: onRequest({ memory: "512MiB", cors: true }, (request, response) =>
      getPhoto(request, response, context),
    ),
  };
}
