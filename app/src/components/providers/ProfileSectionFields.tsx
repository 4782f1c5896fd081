import type { ComponentProps } from "react";
import type { ProfileSection } from "../../hooks/providers/useProviderForm";
import { BusinessFields } from "./BusinessFields";
import { CredentialFields } from "./CredentialFields";
import { ServiceAreaFields } from "./ServiceAreaFields";

type ProfileSectionFieldsProps = ComponentProps<typeof ServiceAreaFields> & {
  section: ProfileSection;
};

/** The inputs of one part of the profile, shared by the setup and the editor. */
export function ProfileSectionFields({
  section,
  form,
  onLocatedChange,
}: ProfileSectionFieldsProps) {
  switch (section) {
    case "business":
      return <BusinessFields form={form} />;
    case "serviceArea":
      return <ServiceAreaFields form={form} onLocatedChange={onLocatedChange} />;
    case "credentials":
      return <CredentialFields form={form} />;
  }
}
