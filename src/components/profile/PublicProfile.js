import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import FavoriteButton from "../discovery/FavoriteButton";
import GalleryViewer from "../photos/GalleryViewer";
import RequestSheet from "../requests/RequestSheet";
import ReviewPreview from "../reviews/ReviewPreview";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import { EyeIcon, LanguagesIcon, MessageCircleIcon, VideoIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import OfflineBanner from "../ui/OfflineBanner";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";
import UserText from "../ui/UserText";
import PhotoStrip from "./PhotoStrip";
import ProfileCover from "./ProfileCover";
import ProfileHeading from "./ProfileHeading";
import ProfileSkills from "./ProfileSkills";
import SkillMatchNotice from "./SkillMatchNotice";
import UpcomingSlots from "./UpcomingSlots";

/** A profile as other members see it. */
export default function PublicProfile({ profile, onScroll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { formatLanguage } = useFormatters();
  const { isNarrow } = useBreakpoints();
  const [photoIndex, setPhotoIndex] = useState(null);
  const isOwnProfile = profile.id === currentUser.id;

  return (
    <ScrollView onScroll={onScroll} scrollEventThrottle={50}>
      <ProfileCover profile={profile} onOpenPhoto={setPhotoIndex} />
      <OfflineBanner />
      <Column gap="lg" padding="lg">
        <ProfileHeading profile={profile} />
        {isOwnProfile ? (
          <Notice icon={EyeIcon} text={t("profile.previewNotice")} />
        ) : (
          <>
            <Row>
              <Button
                title={t("request.open")}
                icon={isNarrow ? null : VideoIcon}
                variant="gradient"
                grow
                onPress={() => showSheet(RequestSheet, { hostId: profile.id })}
              />
              <IconButton
                icon={MessageCircleIcon}
                label={t("messages.open")}
                onPress={() => navigation.navigate("Thread", { id: profile.id })}
              />
              <FavoriteButton person={profile} />
            </Row>
            <SkillMatchNotice profile={profile} />
          </>
        )}
        <Column gap="sm">
          {Boolean(profile.bio) && <UserText text={profile.bio} />}
          <Row>
            <Icon icon={LanguagesIcon} size="sm" color="muted" />
            <Text variant="small" color="muted" grow>
              {t("profile.speaks", { languages: profile.languages.map(formatLanguage).join(", ") })}
            </Text>
          </Row>
        </Column>
        {!isOwnProfile && <UpcomingSlots hostId={profile.id} />}
        <ProfileSkills profile={profile} kind="offers" />
        <ProfileSkills profile={profile} kind="wants" />
        {profile.photos.length > 1 && (
          <Section title={t("photos.title")}>
            <PhotoStrip photos={profile.photos} onOpenPhoto={setPhotoIndex} />
          </Section>
        )}
        <ReviewPreview profile={profile} />
      </Column>
      <GalleryViewer
        photos={profile.photos}
        index={photoIndex}
        onClose={() => setPhotoIndex(null)}
      />
    </ScrollView>
  );
}
