import { useNavigation } from "@react-navigation/native";
import { size } from "../../theme/sizes";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Touchable from "../ui/Touchable";
import PersonSummary from "./PersonSummary";

/** A list card that opens the profile of `person`. `children` are rendered below the summary. */
export default function PersonCard({ person, isSkillPinned, children }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable role="link" onPress={() => navigation.navigate("Member", { id: person.id })}>
        <Column gap="sm">
          <PersonSummary
            person={person}
            leading={<Avatar person={person} diameter={size.action} />}
            nameVariant="lead"
            smallTags
            isSkillPinned={isSkillPinned}
          />
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
