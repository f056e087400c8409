import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import Card from "../ui/Card";
import {
  CalendarPlusIcon,
  GraduationCapIcon,
  ImagePlusIcon,
  ImagesIcon,
  LightbulbIcon,
  PencilIcon,
} from "../ui/icons";
import ListRow from "../ui/ListRow";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";

const TIPS = [
  {
    name: "photo",
    icon: ImagePlusIcon,
    screen: "Gallery",
    isDone: ({ photos }) => photos.length > 0,
  },
  {
    name: "availability",
    icon: CalendarPlusIcon,
    screen: "Calendar",
    isDone: (profile) => profile.takes_bookings,
  },
  {
    name: "offer",
    icon: GraduationCapIcon,
    screen: "Skills",
    isDone: ({ skills }) => skills.offers.length > 0,
  },
  { name: "bio", icon: PencilIcon, screen: "EditProfile", isDone: ({ bio }) => bio !== "" },
  {
    name: "skillNote",
    icon: LightbulbIcon,
    screen: "Skills",
    isDone: ({ skills }) => skills.offers.some((skill) => skill.note),
  },
  {
    name: "morePhotos",
    icon: ImagesIcon,
    screen: "Gallery",
    isDone: ({ photos }) => photos.length >= 3,
  },
];
const VISIBLE_TIP_COUNT = 2;

/** The next changes that would get the user's profile more requests. */
export default function ProfileTips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const openTips = TIPS.filter((tip) => !tip.isDone(currentUser));
  if (openTips.length === 0) return null;

  const doneCount = TIPS.length - openTips.length;
  return (
    <Section title={t("profile.tipsTitle")}>
      <Card>
        <Row gap="md">
          <ProgressBar fraction={doneCount / TIPS.length} color="teal" />
          <Text variant="small" color="muted">
            {t("profile.tipsProgress", { number: doneCount, total: TIPS.length })}
          </Text>
        </Row>
        {openTips.slice(0, VISIBLE_TIP_COUNT).map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="teal"
            title={t(`profile.tips.${name}.title`)}
            subtitle={t(`profile.tips.${name}.body`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
