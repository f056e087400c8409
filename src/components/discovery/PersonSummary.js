import Rating from "../reviews/Rating";
import SkillTags from "../skills/SkillTags";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Text from "../ui/Text";
import CountryAndTime from "./CountryAndTime";
import NextFreeSlot from "./NextFreeSlot";

/** The rows that describe `person` on a card. `leading` is rendered before the name. */
export default function PersonSummary({ person, leading, nameVariant, smallTags, isSkillPinned }) {
  return (
    <>
      <Row gap={leading ? "md" : "sm"}>
        {leading}
        <Column grow>
          <Text variant={nameVariant} numberOfLines={1}>
            {person.display_name}
          </Text>
          <CountryAndTime person={person} />
        </Column>
        <Rating subject={person} />
      </Row>
      <SkillTags person={person} kind="offers" isPinned={isSkillPinned} small={smallTags} />
      <SkillTags person={person} kind="wants" isPinned={isSkillPinned} small={smallTags} />
      <NextFreeSlot startAt={person.next_free_at} />
    </>
  );
}
