import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useFormatters } from "../../hooks/useFormatters";
import { matchSkills } from "../../utils/matching";
import { ArrowLeftRightIcon, GraduationCapIcon } from "../ui/icons";
import Notice from "../ui/Notice";

const MAX_NAME_COUNT = 3;

/** Says which skills the current user and `profile` can teach each other, if any. */
export default function SkillMatchNotice({ profile }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { formatShortName, formatSkill } = useFormatters();
  const { learnable, teachable, canSwap } = matchSkills(currentUser, profile);
  const listNames = (skills) => skills.slice(0, MAX_NAME_COUNT).map(formatSkill).join(" / ");
  const values = {
    name: formatShortName(profile),
    learn: listNames(learnable),
    teach: listNames(teachable),
  };

  if (canSwap)
    return <Notice tone="teal" icon={ArrowLeftRightIcon} text={t("profile.swap", values)} />;
  if (learnable.length > 0)
    return <Notice icon={GraduationCapIcon} text={t("profile.canLearn", values)} />;
  if (teachable.length > 0)
    return <Notice tone="teal" icon={GraduationCapIcon} text={t("profile.canTeach", values)} />;
  return null;
}
