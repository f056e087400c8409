import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { getSlotKey } from "../../utils/slots";
import { capitalizeText } from "../../utils/text";
import RequestSheet from "../requests/RequestSheet";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import Section from "../ui/Section";

const VISIBLE_SLOT_COUNT = 4;

/** The next free slots of the host. Pressing one opens the request sheet with it selected. */
export default function UpcomingSlots({ hostId }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { data } = useApiQuery("freeSlots", { id: hostId });
  const slots = (data?.items ?? [])
    .filter((slot) => !slot.viewer_busy)
    .slice(0, VISIBLE_SLOT_COUNT);
  if (slots.length === 0) return null;

  return (
    <Section title={t("profile.nextSlots")} gap="xs">
      <ChipList scrollable>
        {slots.map((slot) => (
          <Chip
            key={getSlotKey(slot)}
            tone="teal"
            label={capitalizeText(formatRelativeDateTime(slot.start_at))}
            onPress={() => showSheet(RequestSheet, { hostId, initialSlot: slot })}
          />
        ))}
      </ChipList>
    </Section>
  );
}
