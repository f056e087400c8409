import { useTranslation } from "react-i18next";
import Rating from "../reviews/Rating";
import SkillRow from "../skills/SkillRow";
import Card from "../ui/Card";
import Section from "../ui/Section";

/** The `kind` skills of `profile`. Offered skills show their own rating. */
export default function ProfileSkills({ profile, kind }) {
  const { t } = useTranslation();
  if (profile.skills[kind].length === 0) return null;
  const ratings = kind === "offers" ? profile.review_summary.skills : {};
  return (
    <Section title={t(`skills.kinds.${kind}.title`)}>
      <Card>
        {profile.skills[kind].map((skill) => (
          <SkillRow
            key={skill.id}
            kind={kind}
            skill={skill}
            trailing={ratings[skill.id] && <Rating subject={ratings[skill.id]} />}
          />
        ))}
      </Card>
    </Section>
  );
}
