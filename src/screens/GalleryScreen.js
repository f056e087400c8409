import { useTranslation } from "react-i18next";
import GalleryEditor from "../components/photos/GalleryEditor";
import Notice from "../components/ui/Notice";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";
import { useCurrentUser } from "../context/CurrentUserContext";

export default function GalleryScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t("photos.mine")} />}>
      <ScrollContent>
        {currentUser.photos.length === 0 && <Notice text={t("profile.tips.photo.body")} />}
        <GalleryEditor />
      </ScrollContent>
    </Screen>
  );
}
