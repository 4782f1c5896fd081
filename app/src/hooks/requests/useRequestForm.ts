import {
  buildNewRequest,
  requestFormSchema,
  type NewRequest,
  type RequestForm,
} from "@commonkeep/domain/requests/requestForm";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateContactDetails } from "../../api/accounts";
import { selectMembership } from "../../api/organizations";
import { createRequest } from "../../api/requestWrites";
import { useServices } from "../../services/useServices";
import { showToast } from "../../stores/overlayStore";
import { usePhotoAttachments } from "../photos/usePhotoAttachments";
import { useLiveDocument } from "../useLiveQuery";
import { useSchemaForm } from "../useSchemaForm";
import { useCommunity, useSession } from "../useSession";
import type { RequestDraft } from "./requestDraft";

export interface RequestFormOptions {
  /** Read on the first render only. */
  initialDraft: RequestDraft;
  onDraftChange(draft: RequestDraft): void;
  onSent(requestId: string): Promise<void>;
}

/** The state of the request form: its fields, its photos, its draft and sending. */
export function useRequestForm({ initialDraft, onDraftChange, onSent }: RequestFormOptions) {
  const { t } = useTranslation("requests");
  const { firebase, photoPicker } = useServices();
  const { user } = useSession();
  const community = useCommunity();
  const { uid, orgId, membership } = community;
  const form = useSchemaForm(requestFormSchema, initialDraft.values);
  const attachments = usePhotoAttachments({ initialKeys: initialDraft.photoKeys });
  const requestIdRef = useRef(initialDraft.requestId);
  const isSentRef = useRef(false);

  const residentId = useWatch({ control: form.control, name: "residentId" });
  const resident = useLiveDocument(residentId ? selectMembership(orgId, residentId) : null).data;

  function saveDraft(): void {
    if (isSentRef.current) return;
    onDraftChange({
      requestId: requestIdRef.current,
      prefillKey: initialDraft.prefillKey,
      values: form.getValues(),
      photoKeys: attachments.photoKeys,
      localUris: attachments.items.flatMap(({ photoKey, localUri }) =>
        !photoKey && localUri ? [localUri] : [],
      ),
    });
  }

  const restorePhotos = useEffectEvent(async () => {
    attachments.addLocalUris(initialDraft.localUris);
    attachments.addLocalUris(await photoPicker.recoverPhotos());
  });
  useEffect(() => void restorePhotos(), []);

  const handleChange = useEffectEvent(saveDraft);
  useEffect(() => handleChange(), [attachments.items]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  /** A resident's address comes from their current membership, which may be newer than the draft. */
  function applyHomeAddress(values: RequestForm): RequestForm {
    const home = values.subject === "self" ? membership : resident;
    return home?.propertyId
      ? { ...values, propertyId: home.propertyId, unit: home.unit ?? "" }
      : values;
  }

  async function storeRequest(request: NewRequest): Promise<void> {
    if ((await createRequest(firebase, requestIdRef.current, request)) === "stored") return;
    // An earlier attempt arrived unnoticed and the draft has been rewritten since, so this is another report.
    requestIdRef.current = randomUUID();
    saveDraft();
    await createRequest(firebase, requestIdRef.current, request);
  }

  const sendRequest = form.handleSubmit(
    async (values) => {
      if (isSentRef.current) return;
      const photoKeys = await attachments.waitForUploads();
      const { phone } = values;
      if (user && phone && phone !== user.phone)
        await updateContactDetails(firebase, uid, { displayName: user.displayName, phone });
      await storeRequest(buildNewRequest(applyHomeAddress(values), community, photoKeys));
      isSentRef.current = true;
      await onSent(requestIdRef.current);
    },
    // A picker cannot take the focus, so its error may be scrolled out of view.
    (errors) => {
      if (errors.propertyId) showToast(t("form.chooseProperty"), "danger");
      if (errors.residentId) showToast(t("form.chooseResident"), "danger");
    },
  );

  return { form, attachments, resident, sendRequest };
}

export type RequestFormApi = ReturnType<typeof useRequestForm>["form"];
