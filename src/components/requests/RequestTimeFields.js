import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { toggleSlot } from "../../utils/slots";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import Text from "../ui/Text";
import DurationField from "./DurationField";
import ProposedTimeFields from "./ProposedTimeFields";
import SlotPicker from "./SlotPicker";

/** The slot picker or the proposal fields of a useRequestForm `form`. */
export default function RequestTimeFields({ form, host, freeSlots }) {
  const { t } = useTranslation();
  const { formatShortName } = useFormatters();
  const { values, updateValues, hasSlots, input } = form;
  const { proposal, selectedSlots } = values;

  if (input.is_proposal) {
    return (
      <Section title={t("request.propose")} gap="md">
        {!hasSlots && (
          <Text color="muted">{t("request.noSlots", { name: formatShortName(host) })}</Text>
        )}
        <ProposedTimeFields
          partner={host}
          value={proposal}
          onChange={(value) => updateValues({ proposal: value })}
        />
        <DurationField
          value={proposal.minutes}
          onChange={(minutes) => updateValues({ proposal: { ...proposal, minutes } })}
        />
        {hasSlots && (
          <Button
            title={t("request.backToSlots")}
            variant="link"
            compact
            onPress={() => updateValues({ isProposing: false })}
          />
        )}
      </Section>
    );
  }

  const modeOptions = [
    { value: false, label: t("request.all") },
    { value: true, label: t("request.anyOne") },
  ];
  return (
    <Column gap="xs">
      <SlotPicker
        host={host}
        slots={freeSlots}
        selectedSlots={selectedSlots}
        onToggle={(slot) => updateValues({ selectedSlots: toggleSlot(selectedSlots, slot) })}
      />
      {selectedSlots.length > 1 && (
        <SegmentedControl
          label={t("request.mode")}
          options={modeOptions}
          value={values.isAnyOne}
          onChange={(isAnyOne) => updateValues({ isAnyOne })}
        />
      )}
      <Button
        title={t("request.propose")}
        variant="link"
        compact
        onPress={() => updateValues({ isProposing: true })}
      />
    </Column>
  );
}
