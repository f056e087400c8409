import { LEVELS, MINIMUM_RATINGS, SKILL_KINDS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useFormatters } from "../../hooks/useFormatters";
import { resetFilters, setFilter, useDiscovery } from "../../store/discovery";
import { showSheet } from "../../store/sheets";
import CountryField from "../profile/CountryField";
import { useProfilePickers } from "../profile/useProfilePickers";
import SkillPickerSheet from "../skills/SkillPickerSheet";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChoiceField from "../ui/ChoiceField";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";
import SelectField from "../ui/SelectField";
import Sheet from "../ui/Sheet";
import SwitchRow from "../ui/SwitchRow";

/** Edits the filters of `listName` ("feed" or "search"). Changes apply immediately. */
export default function FiltersSheet({ listName }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const closeSheet = useCloseSheet();
  const { formatLanguage, formatRating, formatSkill } = useFormatters();
  const filters = useDiscovery((state) => state[listName]);
  const { pickLanguage } = useProfilePickers();

  const updateFilter = (name, value) => setFilter(listName, name, value);
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => updateFilter(name, value),
  });
  const anyOption = { value: undefined, label: t("filters.any") };
  const createOptions = (values, getLabel) => [
    anyOption,
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];

  async function selectSkill() {
    const skill = await showSheet(SkillPickerSheet, { title: t("filters.chooseSkill") });
    if (skill) updateFilter("skill", skill);
  }

  async function selectLanguage() {
    const language = await pickLanguage(filters.language);
    if (language) updateFilter("language", language);
  }

  const footer = (
    <Row>
      <Button
        title={t("filters.reset")}
        variant="secondary"
        onPress={() => resetFilters(listName)}
      />
      <Button title={t("filters.show")} grow onPress={closeSheet} />
    </Row>
  );

  return (
    <Sheet title={t(`filters.titles.${listName}`)} footer={footer}>
      <SelectField
        label={t("skills.name")}
        value={filters.skill && formatSkill(filters.skill)}
        placeholder={anyOption.label}
        onPress={selectSkill}
        onClear={() => updateFilter("skill", undefined)}
      />
      <SegmentedControl
        label={t("filters.kind")}
        options={createOptions(SKILL_KINDS, (kind) => t(`filters.kinds.${kind}`))}
        {...bindFilter("kind")}
      />
      <ChoiceField
        label={t("filters.level")}
        options={createOptions(LEVELS.slice(1), (level) => t(`skills.levels.${level}.name`))}
        {...bindFilter("level")}
      />
      <CountryField
        placeholder={anyOption.label}
        onClear={() => updateFilter("country", undefined)}
        {...bindFilter("country")}
      />
      <SelectField
        label={t("filters.language")}
        value={filters.language && formatLanguage(filters.language)}
        placeholder={anyOption.label}
        onPress={selectLanguage}
        onClear={() => updateFilter("language", undefined)}
      />
      <ChoiceField
        label={t("filters.rating")}
        options={createOptions(MINIMUM_RATINGS, (rating) => formatRating(Number(rating)))}
        {...bindFilter("min_rating")}
      />
      <Card inset gap="xs">
        <SwitchRow title={t("filters.canSwap")} {...bindFilter("can_swap")} />
        <SwitchRow title={t("filters.takesBookings")} {...bindFilter("takes_bookings")} />
        {currentUser.is_minor && (
          <SwitchRow
            title={t("filters.includeAdults")}
            subtitle={t("filters.includeAdultsHint")}
            {...bindFilter("include_adults")}
          />
        )}
      </Card>
    </Sheet>
  );
}
