import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Touchable from "../ui/Touchable";

/** An Avatar that opens the partner's profile if the user may see it. */
export default function PartnerAvatar({ partner, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const avatar = <Avatar person={partner} diameter={size.button} {...props} />;
  if (!partner.id) return avatar;
  return (
    <Touchable
      role="link"
      label={t("profile.open", { name: partner.display_name })}
      onPress={() => navigation.navigate("Member", { id: partner.id })}
    >
      {avatar}
    </Touchable>
  );
}
