import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorReason } from "../../api/errors";
import { useJoinForm } from "../../hooks/organizations/useJoinForm";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSession } from "../../hooks/useSession";
import { spacing } from "../../theme/scales";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column } from "../ui/Layout";
import { ListGroup, ListRow } from "../ui/ListRow";
import { StepProgress } from "../ui/ProgressBar";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { FormTextField, TextField } from "../ui/TextField";
import { LookupIndicator } from "./LookupIndicator";
import { OnboardingHeader } from "./OnboardingHeader";

function InviteIntroduction() {
  const { t } = useTranslation("organizations");
  return (
    <Column gap="sm" align="center" style={styles.introduction}>
      <IconBox icon="key" tone="primary" size={56} round />
      <Text role="heading" variant="heading" align="center">
        {t("join.heading")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("join.explanation")}
      </Text>
    </Column>
  );
}

/** The whole screen on which a user enters an invite code, sees its community and joins. */
export function JoinForm({ initialCode }: { initialCode: string }) {
  const { t } = useTranslation(["organizations", "common"]);
  const navigation = useNavigation();
  const { user, membership } = useSession();
  const isSigningUp = !membership && !user?.removals;
  const form = useJoinForm(initialCode);
  const { lookup, preview } = form;
  const canRetry =
    lookup.status === "failed" && getErrorReason(lookup.error) !== "invalid_invite_code";
  useAnnouncement(preview?.orgName);

  return (
    <Screen
      header={
        <OnboardingHeader
          title={t("join.title")}
          subtitle={isSigningUp ? t("join.step") : undefined}
        />
      }
      footer={
        <SubmitButton
          label={t(preview && form.isAlreadyJoined ? "join.open" : "join.submit")}
          disabled={!preview}
          onPress={form.submitForm}
        />
      }
    >
      {isSigningUp ? <StepProgress completedCount={3} stepCount={3} /> : null}
      {preview ? null : <InviteIntroduction />}
      <TextField
        label={t("join.code")}
        placeholder={t("join.codePlaceholder")}
        value={form.codeText}
        onChangeText={form.setCodeText}
        hint={preview ? undefined : t("join.codeHint")}
        error={form.codeError}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={<LookupIndicator status={lookup.status} />}
      />
      {canRetry ? <Button variant="link" label={t("common:retry")} onPress={lookup.retry} /> : null}
      {preview ? (
        <Card variant="brand" gap="xs">
          <Text variant="caption" color="onBrandSurfaceSecondary">
            {t(form.isAlreadyJoined ? "join.alreadyJoined" : `join.roles.${preview.role}`)}
          </Text>
          <Text variant="heading" color="onBrandSurface">
            {preview.orgName}
          </Text>
          {preview.propertyName && preview.propertyName !== preview.orgName ? (
            <Text color="onBrandSurfaceSecondary">{preview.propertyName}</Text>
          ) : null}
        </Card>
      ) : null}
      {form.asksForUnit ? (
        <FormTextField
          control={form.control}
          name="unit"
          label={t(form.isUnitRequired ? "join.unit" : "join.optionalUnit")}
          hint={t("join.unitHint")}
          placeholder={t("join.unitPlaceholder")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      ) : null}
      {membership || preview ? null : (
        <ListGroup>
          <ListRow
            icon="business-outline"
            title={t("join.apply")}
            subtitle={t("join.applyHint")}
            onPress={() => navigation.navigate("Application", undefined, { pop: true })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.md } });
