import { useState } from "react";
import { useTranslation } from "react-i18next";
import { callApi } from "../../api/client";
import { invalidateQueries } from "../../api/queryClient";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { PRESET_ICONS, RULE_PRESETS } from "../calendar/rulePresets";
import Card from "../ui/Card";
import OptionRow from "../ui/OptionRow";
import OnboardingStep from "./OnboardingStep";

/** Availability endpoints require an onboarded profile, so the rule is saved second. */
async function finishOnboarding(presetName) {
  await callApi("finishOnboarding");
  if (presetName) await callApi("saveRule", RULE_PRESETS[presetName]);
  await invalidateQueries(["me"]);
}

export default function AvailabilityStep() {
  const { t } = useTranslation();
  const { formatWallTimeRange } = useFormatters();
  const [presetName, setPresetName] = useState(null);
  const completion = useGuardedMutation(finishOnboarding, { inlineError: true });

  return (
    <OnboardingStep
      title={t("onboarding.availabilityTitle")}
      body={t("onboarding.availabilityBody")}
      submitLabel={presetName ? t("onboarding.finish") : t("onboarding.finishWithout")}
      mutation={completion}
      onSubmit={() => completion.mutate(presetName)}
    >
      <Card>
        {Object.entries(RULE_PRESETS).map(([name, rule]) => (
          <OptionRow
            key={name}
            icon={PRESET_ICONS[name]}
            tone="teal"
            title={t(`calendar.presets.${name}`)}
            subtitle={formatWallTimeRange(rule)}
            selected={name === presetName}
            onPress={() => setPresetName(name === presetName ? null : name)}
          />
        ))}
      </Card>
    </OnboardingStep>
  );
}
