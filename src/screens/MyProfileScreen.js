import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import ProfileTips from "../components/profile/ProfileTips";
import Rating from "../components/reviews/Rating";
import Avatar from "../components/ui/Avatar";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Column from "../components/ui/Column";
import IconButton from "../components/ui/IconButton";
import {
  CalendarDaysIcon,
  EyeIcon,
  GraduationCapIcon,
  HeartIcon,
  ImagesIcon,
  PencilIcon,
  SettingsIcon,
  StarIcon,
} from "../components/ui/icons";
import ListRow from "../components/ui/ListRow";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import TabHeader from "../components/ui/TabHeader";
import Text from "../components/ui/Text";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useFormatters } from "../hooks/useFormatters";
import { size } from "../theme/sizes";
import { joinWithDots } from "../utils/text";

export default function MyProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { formatCountry, formatLanguage } = useFormatters();
  const { id, skills, photos, rating_count } = currentUser;
  const header = (
    <TabHeader>
      <IconButton
        icon={SettingsIcon}
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isTab>
      <ScrollContent>
        <Row gap="lg">
          <Avatar person={currentUser} diameter={size.portrait} />
          <Column gap="xs" align="flex-start" grow>
            <Text variant="display" numberOfLines={2}>
              {currentUser.display_name}
            </Text>
            <Text variant="small" color="muted">
              {joinWithDots(
                formatCountry(currentUser.country),
                currentUser.languages.map(formatLanguage).join(", "),
              )}
            </Text>
            <Rating subject={currentUser} />
          </Column>
        </Row>
        <Row>
          <Button
            title={t("profile.edit")}
            icon={PencilIcon}
            variant="secondary"
            compact
            grow
            onPress={() => navigation.navigate("EditProfile")}
          />
          <Button
            title={t("profile.preview")}
            icon={EyeIcon}
            variant="secondary"
            compact
            grow
            onPress={() => navigation.navigate("Member", { id })}
          />
        </Row>
        <ProfileTips />
        <Card>
          <ListRow
            icon={GraduationCapIcon}
            title={t("skills.title")}
            subtitle={t("skills.summary", {
              offers: skills.offers.length,
              wants: skills.wants.length,
            })}
            onPress={() => navigation.navigate("Skills")}
          />
          <ListRow
            icon={ImagesIcon}
            title={t("photos.mine")}
            subtitle={t("photos.summary", { number: photos.length, limit: LIMITS.photos })}
            onPress={() => navigation.navigate("Gallery")}
          />
          <ListRow
            icon={CalendarDaysIcon}
            title={t("calendar.title")}
            subtitle={t("calendar.summary")}
            onPress={() => navigation.navigate("Calendar")}
          />
          <ListRow
            icon={StarIcon}
            title={t("reviews.mine")}
            subtitle={t("reviews.count", { count: rating_count })}
            onPress={() => navigation.navigate("MyReviews")}
          />
          <ListRow
            icon={HeartIcon}
            title={t("favorites.title")}
            subtitle={t("favorites.summary")}
            onPress={() => navigation.navigate("Favorites")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
