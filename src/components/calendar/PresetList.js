import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { playHaptic } from "../../services/haptics";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { PlusIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import Spinner from "../ui/Spinner";
import { PRESET_ICONS, RULE_PRESETS } from "./rulePresets";

/** One-tap weekly rules for an empty calendar. */
export default function PresetList() {
  const { t } = useTranslation();
  const { formatWallTimeRange } = useFormatters();
  const saveRule = useApiMutation("saveRule", { onSuccess: () => playHaptic("success") });
  return (
    <Section title={t("calendar.presetsTitle")}>
      <Card>
        {Object.entries(RULE_PRESETS).map(([name, rule]) => (
          <ListRow
            key={name}
            icon={PRESET_ICONS[name]}
            tone="teal"
            title={t(`calendar.presets.${name}`)}
            subtitle={formatWallTimeRange(rule)}
            trailing={
              saveRule.isPending && saveRule.variables === rule ? (
                <Spinner />
              ) : (
                <Icon icon={PlusIcon} />
              )
            }
            onPress={() => saveRule.mutate(rule)}
          />
        ))}
      </Card>
    </Section>
  );
}
