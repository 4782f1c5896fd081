import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ProfileSectionFields } from "../../components/providers/ProfileSectionFields";
import { StackHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { Text } from "../../components/ui/Text";
import { PROFILE_SECTION_FIELDS, useProviderForm } from "../../hooks/providers/useProviderForm";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOperation } from "../../hooks/useOperation";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";
import { showToast } from "../../stores/overlayStore";

export function ProviderProfileEditorScreen() {
  const { t } = useTranslation(["providers", "common"]);
  const navigation = useNavigation();
  const { section: requestedSection } = useRouteParams<"ProviderProfileEditor">();
  // A deep link can hold any text.
  const section = Object.hasOwn(PROFILE_SECTION_FIELDS, requestedSection)
    ? requestedSection
    : "business";
  const saveProviderProfile = useOperation("saveProviderProfile");
  const form = useProviderForm(useSession().providerProfile);
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const [isLocated, setIsLocated] = useState(true);

  const saveProfile = form.handleSubmit(async (values) => {
    await saveProviderProfile(values);
    showToast(t("profile.saved"));
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t(`sections.${section}.title`)} />}
      footer={<SubmitButton label={t("common:save")} disabled={!isLocated} onPress={saveProfile} />}
    >
      <Text color="textSecondary">{t(`sections.${section}.message`)}</Text>
      <ProfileSectionFields section={section} form={form} onLocatedChange={setIsLocated} />
    </Screen>
  );
}
