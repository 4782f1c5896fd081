import type { User } from "@commonkeep/domain/accounts/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { ContactDetailsSheet } from "./ContactDetailsSheet";

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation("accounts");
  const isTextLarge = useIsTextLarge();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="lg">
        {isTextLarge ? null : <Avatar name={user.displayName} size={64} />}
        <Column gap="none" fill>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="detail" color="textSecondary">
            {user.email}
          </Text>
          <Text variant="detail" color="textSecondary">
            {user.phone || t("details.noPhone")}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        variant="secondary"
        label={t("details.edit")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? <ContactDetailsSheet user={user} onClose={() => setIsEditing(false)} /> : null}
    </Card>
  );
}
