import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks/useSession";
import { Avatar } from "./Avatar";
import { Touchable } from "./Touchable";

/** The signed-in user's avatar in a tab header; it opens Account. */
export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Touchable label={t("account")} onPress={() => navigation.navigate("Account")}>
      <Avatar name={user?.displayName ?? ""} />
    </Touchable>
  );
}
