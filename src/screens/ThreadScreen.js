import { useIsFocused } from "@react-navigation/native";
import Thread from "../components/messages/Thread";
import ThreadHeader from "../components/messages/ThreadHeader";
import Screen from "../components/ui/Screen";

export default function ThreadScreen({ route }) {
  const isFocused = useIsFocused();
  return (
    <Screen header={<ThreadHeader partnerId={route.params.id} />}>
      <Thread partnerId={route.params.id} isVisible={isFocused} />
    </Screen>
  );
}
