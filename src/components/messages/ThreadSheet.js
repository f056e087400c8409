import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Avatar from "../ui/Avatar";
import Sheet from "../ui/Sheet";
import Thread from "./Thread";

export default function ThreadSheet({ partnerId, partner }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  return (
    <Sheet
      title={formatName(partner)}
      subtitle={t("messages.inCall")}
      leading={<Avatar person={partner} />}
      tall
      scrollable={false}
    >
      <Thread partnerId={partnerId} />
    </Sheet>
  );
}
