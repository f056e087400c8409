import { useNavigation } from "@react-navigation/native";
import { size } from "../../theme/sizes";
import Rating from "../reviews/Rating";
import SkillTags from "../skills/SkillTags";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import CountryAndTime from "./CountryAndTime";
import NextFreeSlot from "./NextFreeSlot";

/** A list card that opens the profile of `person`. `children` are rendered below the summary. */
export default function PersonCard({ person, isSkillPinned, children }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable role="link" onPress={() => navigation.navigate("Member", { id: person.id })}>
        <Column gap="sm">
          <Row gap="md">
            <Avatar person={person} diameter={size.action} />
            <Column grow>
              <Text variant="lead" numberOfLines={1}>
                {person.display_name}
              </Text>
              <CountryAndTime person={person} />
            </Column>
            <Rating subject={person} />
          </Row>
          <SkillTags person={person} kind="offers" isPinned={isSkillPinned} small />
          <SkillTags person={person} kind="wants" isPinned={isSkillPinned} small />
          <NextFreeSlot startAt={person.next_free_at} />
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
