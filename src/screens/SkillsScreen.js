import { SKILL_KINDS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import SkillListEditor from "../components/skills/SkillListEditor";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import Section from "../components/ui/Section";
import StackHeader from "../components/ui/StackHeader";

export default function SkillsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("skills.title")} />}>
      <ScrollContent gap="xl">
        {SKILL_KINDS.map((kind) => (
          <Section key={kind} title={t(`skills.kinds.${kind}.mine`)}>
            <SkillListEditor kind={kind} />
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
