import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getServerUrl } from "../api/connection";
import FloatingHeader from "../components/profile/FloatingHeader";
import PublicProfile from "../components/profile/PublicProfile";
import { createSafetyMenuItems } from "../components/safety/safetyMenu";
import { showMenu } from "../components/ui/dialogs";
import { Share2Icon } from "../components/ui/icons";
import PageSkeleton from "../components/ui/PageSkeleton";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useApiQuery } from "../hooks/useApiQuery";
import { shareLink } from "../services/system";
import { showToast } from "../store/toasts";

const SOLID_HEADER_OFFSET = 160;

export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { id } = route.params;
  const query = useApiQuery("profile", { id });
  const [isScrolled, setIsScrolled] = useState(false);
  const profile = query.error?.status === 404 ? undefined : query.data;

  async function shareProfile() {
    const outcome = await shareLink(getServerUrl(`/people/${id}`));
    if (outcome === "copied") showToast({ title: t("profile.linkCopied") });
  }

  function openProfileMenu() {
    const safetyItems =
      id === currentUser.id
        ? []
        : createSafetyMenuItems({
            personId: id,
            name: profile.display_name,
            onBlocked: navigation.goBack,
          });
    showMenu(profile.display_name, [
      { icon: Share2Icon, title: t("profile.share"), onPress: shareProfile },
      ...safetyItems,
    ]);
  }

  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET);

  if (!profile) {
    return (
      <Screen header={<StackHeader title={t("tabs.Profile")} />}>
        <QueryView query={query} skeleton={<PageSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen fullBleed>
      <FloatingHeader
        title={profile.display_name}
        isSolid={isScrolled}
        onOpenMenu={openProfileMenu}
      />
      <PublicProfile profile={profile} onScroll={handleScroll} />
    </Screen>
  );
}
