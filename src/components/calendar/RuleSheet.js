import { expandRule, slotStartsOf, toTime } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { getTimeZoneCity } from "../../utils/dates";
import DurationField from "../requests/DurationField";
import Button from "../ui/Button";
import DateTimeField from "../ui/DateTimeField";
import FormSheet from "../ui/FormSheet";
import { TrashIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Tag from "../ui/Tag";
import { RULE_PRESETS } from "./rulePresets";
import WeekdayField from "./WeekdayField";

function getInitialRule(existingRules, weekday) {
  const { start_time, end_time, slot_minutes } = existingRules[0] ?? RULE_PRESETS.weekdayEvenings;
  const weekdays = existingRules.length > 0 ? existingRules.map((rule) => rule.weekday) : [weekday];
  return { weekdays, start_time, end_time, slot_minutes };
}

/** Replaces `existingRules`, or adds a rule whose weekdays default to `weekday`. */
export default function RuleSheet({ existingRules = [], weekday }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const closeSheet = useCloseSheet();
  const { formatWallTime } = useFormatters();
  const [initialRule] = useState(() => getInitialRule(existingRules, weekday));
  const [rule, setRule] = useState(initialRule);
  const saveRule = useApiMutation("saveRule", { inlineError: true, onSuccess: closeSheet });
  const deleteRules = useApiMutation("deleteRules", { onSuccess: closeSheet });

  const ruleIds = existingRules.map(({ id }) => id);
  const slotStarts = expandRule({ ...rule, weekdays: [0] }).flatMap(slotStartsOf);
  const bindField = (name) => ({
    value: rule[name],
    onChange: (value) => setRule({ ...rule, [name]: value }),
  });

  return (
    <FormSheet
      title={t("calendar.kinds.rule")}
      subtitle={t("calendar.zone", { city: getTimeZoneCity(currentUser.time_zone) })}
      mutation={saveRule}
      isDirty={rule !== initialRule}
      canSubmit={rule.weekdays.length > 0 && slotStarts.length > 0}
      submitLabel={rule.weekdays.length === 0 ? t("calendar.chooseDay") : undefined}
      onSubmit={() => saveRule.mutate({ ...rule, replaces: ruleIds })}
      secondaryAction={
        ruleIds.length > 0 && (
          <Button
            title={t("calendar.deleteRule")}
            icon={TrashIcon}
            variant="secondary"
            loading={deleteRules.isPending}
            onPress={() => deleteRules.mutate({ ids: ruleIds.join(",") })}
          />
        )
      }
    >
      <WeekdayField {...bindField("weekdays")} />
      <Row>
        <DateTimeField mode="time" label={t("calendar.from")} {...bindField("start_time")} />
        <DateTimeField mode="time" label={t("calendar.until")} {...bindField("end_time")} />
      </Row>
      <DurationField {...bindField("slot_minutes")} />
      {slotStarts.length > 0 ? (
        <Section title={t("calendar.preview", { count: slotStarts.length })}>
          <Row gap="xs" wrap>
            {slotStarts.map((minutes) => (
              <Tag key={minutes} label={formatWallTime(toTime(minutes))} tone="teal" small />
            ))}
          </Row>
        </Section>
      ) : (
        <Notice text={t("errors.rule_holds_no_slot")} />
      )}
    </FormSheet>
  );
}
