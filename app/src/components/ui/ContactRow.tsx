import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { callPhoneNumber } from "../../services/callPhoneNumber";
import { useTheme } from "../../theme/useTheme";
import { Avatar } from "./Avatar";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";

interface ContactRowProps {
  name: string;
  detail: string;
  phone?: string;
  isPhoneLoading?: boolean;
}

/** A person in a `ListGroup`, with a call button if `phone` is given. */
export function ContactRow({ name, detail, phone, isPhoneLoading }: ContactRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = isPhoneLoading ? (
    <ActivityIndicator aria-label={t("states.loading")} color={colors.textSecondary} />
  ) : null;
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={detail}
      trailing={
        phone ? (
          <IconButton
            label={t("call", { name })}
            icon="call-outline"
            onPress={() => callPhoneNumber(phone)}
          />
        ) : (
          spinner
        )
      }
    />
  );
}
