import type { UploadPhotoInput, UploadPhotoOutput } from "@commonkeep/domain/photos/photoFormat";
import { httpsCallable } from "firebase/functions";
import type { FirebaseClient } from "../api/client";
import type { MediaStore } from "./mediaStore";

export function createServerMediaStore(
  { auth, functions }: FirebaseClient,
  functionsUrl: string,
): MediaStore {
  const uploadPhoto = httpsCallable<UploadPhotoInput, UploadPhotoOutput>(functions, "uploadPhoto");
  return {
    async put({ base64 }) {
      return (await uploadPhoto({ base64 })).data.key;
    },

    async urlFor(key, size) {
      const uri = `${functionsUrl}/getPhoto?key=${encodeURIComponent(key)}&size=${size}`;
      // An expired token cannot be renewed offline, where the image cache still serves the bare URL.
      const idToken = await auth.currentUser?.getIdToken().catch(() => undefined);
      return idToken ? { uri, headers: { Authorization: `Bearer ${idToken}` } } : { uri };
    },
  };
}
