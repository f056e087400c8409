import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getServerUrl } from "../api/connection";
import PublicProfile from "../components/profile/PublicProfile";
import { createSafetyMenuItems } from "../components/safety/safetyMenu";
import BackButton from "../components/ui/BackButton";
import Column from "../components/ui/Column";
import { showMenu } from "../components/ui/dialogs";
import IconButton from "../components/ui/IconButton";
import { EllipsisIcon, Share2Icon } from "../components/ui/icons";
import PageSkeleton from "../components/ui/PageSkeleton";
import QueryView from "../components/ui/QueryView";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useApiQuery } from "../hooks/useApiQuery";
import { shareLink } from "../services/system";
import { showToast } from "../store/toasts";
import { size, space } from "../theme/sizes";

export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const insets = useSafeAreaInsets();
  const { id } = route.params;
  const query = useApiQuery("profile", { id });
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

  return (
    <Screen fullBleed>
      <Row justify="space-between" style={[styles.controls, { top: insets.top + space.md }]}>
        <BackButton variant="overlay" />
        {profile && (
          <IconButton
            icon={EllipsisIcon}
            variant="overlay"
            label={t("common.more")}
            onPress={openProfileMenu}
          />
        )}
      </Row>
      <QueryView
        query={query}
        skeleton={
          <Column grow style={{ paddingTop: insets.top + size.action }}>
            <PageSkeleton fill />
          </Column>
        }
      >
        {(data) => <PublicProfile profile={data} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    zIndex: 1,
    pointerEvents: "box-none",
  },
});
