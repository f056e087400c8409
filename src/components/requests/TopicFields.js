import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Card from "../ui/Card";
import ChoiceField from "../ui/ChoiceField";
import Icon from "../ui/Icon";
import { ArrowLeftRightIcon } from "../ui/icons";
import RadioChips from "../ui/RadioChips";
import SwitchRow from "../ui/SwitchRow";

/** The topic chips and the swap switch of a useRequestForm `form`. */
export default function TopicFields({ form }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  const { topics, topic, swapSkills, swapSkill, updateValues } = form;
  const toOption = (skill) => ({ value: skill.id, label: formatSkill(skill) });

  return (
    <>
      <ChoiceField
        label={t("request.topic")}
        options={topics.map(toOption)}
        value={topic.id}
        onChange={(topicId) => updateValues({ topicId })}
        scrollable
      />
      {swapSkills.length > 0 && (
        <Card inset gap="xs">
          <SwitchRow
            leading={<Icon icon={ArrowLeftRightIcon} color="teal" />}
            title={t("request.swap")}
            subtitle={t("request.swapHint", {
              first: formatSkill(topic),
              second: formatSkill(swapSkill ?? swapSkills[0]),
            })}
            value={Boolean(swapSkill)}
            onChange={(isSwap) =>
              updateValues({ swapSkillId: isSwap ? swapSkills[0].id : undefined })
            }
          />
          {swapSkill && swapSkills.length > 1 && (
            <RadioChips
              label={t("skills.kinds.offers.mine")}
              options={swapSkills.map(toOption)}
              value={swapSkill.id}
              onChange={(swapSkillId) => updateValues({ swapSkillId })}
            />
          )}
        </Card>
      )}
    </>
  );
}
