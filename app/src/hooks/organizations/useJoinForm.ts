import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from "@commonkeep/domain/organizations/inviteCodes";
import { organizationOperations } from "@commonkeep/domain/organizations/operations";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { showToast } from "../../stores/overlayStore";
import { setPendingInviteCode } from "../../stores/pendingInviteStore";
import { setActiveOrganization } from "../../stores/preferencesStore";
import { useOperation } from "../useOperation";
import { useSchemaForm } from "../useSchemaForm";
import { useSession } from "../useSession";
import { useLookup } from "./useLookup";

const LOOKUP_DELAY_MS = 300;

const unitFormSchema = organizationOperations.joinOrganization.input.pick({ unit: true });

/** The state of the join screen: the typed code, the community that it names, and the unit. */
export function useJoinForm(initialCode: string) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { uid, memberships, membership: activeMembership } = useSession();
  const previewInviteCode = useOperation("previewInviteCode");
  const joinOrganization = useOperation("joinOrganization");
  const { control, handleSubmit, setError } = useSchemaForm(unitFormSchema, { unit: "" });

  const [codeText, setCodeText] = useState(
    initialCode.length === INVITE_CODE_LENGTH ? formatInviteCode(initialCode) : initialCode,
  );
  const code = normalizeInviteCode(codeText);
  const lookup = useLookup(
    code.length === INVITE_CODE_LENGTH ? code : null,
    () => previewInviteCode({ code }),
    LOOKUP_DELAY_MS,
  );
  const lookupError = lookup.status === "failed" ? getErrorMessage(lookup.error) : undefined;
  const codeError = code.length > INVITE_CODE_LENGTH ? t("join.codeTooLong") : lookupError;

  const preview = lookup.status === "found" ? lookup.result : undefined;
  const membership = memberships.find(({ orgId }) => orgId === preview?.orgId);
  const asksForUnit = Boolean(preview?.propertyName) && !membership?.unit;
  const isUnitRequired = asksForUnit && preview?.role === "member" && !membership;
  const isAlreadyJoined = membership?.role === "manager" || membership?.role === preview?.role;

  const submitForm = handleSubmit(async ({ unit }) => {
    if (isUnitRequired && !unit) {
      setError("unit", { message: "unit_required" }, { shouldFocus: true });
      return;
    }
    const { orgId } = await joinOrganization({ code, unit });
    setPendingInviteCode(null);
    setActiveOrganization(uid, orgId);
    if (preview) showToast(t("join.joined", { name: preview.orgName }));
    // A new organization or a new role replaces the navigator, and this screen with it.
    if (isAlreadyJoined && orgId === activeMembership?.orgId) navigation.goBack();
  });

  return {
    codeText,
    setCodeText,
    codeError,
    lookup,
    preview,
    control,
    asksForUnit,
    isUnitRequired,
    isAlreadyJoined,
    submitForm,
  };
}
