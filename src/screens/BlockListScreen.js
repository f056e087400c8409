import { useTranslation } from "react-i18next";
import Avatar from "../components/ui/Avatar";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import { ShieldIcon } from "../components/ui/icons";
import ListRow from "../components/ui/ListRow";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";
import { useApiMutation } from "../hooks/useApiMutation";
import { useApiQuery } from "../hooks/useApiQuery";

export default function BlockListScreen() {
  const { t } = useTranslation();
  const query = useApiQuery("blocks");
  const unblock = useApiMutation("unblock");

  function renderBlocks({ items }) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={ShieldIcon}
          tone="teal"
          title={t("safety.noBlocks")}
          body={t("safety.noBlocksBody")}
        />
      );
    }
    return items.map((person) => (
      <Card key={person.id}>
        <ListRow
          leading={<Avatar person={person} />}
          title={person.display_name}
          trailing={
            <Button
              title={t("safety.unblock")}
              variant="secondary"
              compact
              loading={unblock.isPending && unblock.variables.id === person.id}
              onPress={() => unblock.mutate({ id: person.id })}
            />
          }
        />
      </Card>
    ));
  }

  return (
    <Screen header={<StackHeader title={t("safety.blockList")} />}>
      <ScrollContent gap="md">
        <QueryView query={query}>{renderBlocks}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
