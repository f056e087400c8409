import { shiftDate } from "@twonoons/common";
import { useState } from "react";
import { getServerTime } from "../api/connection";
import { useCurrentUser } from "../context/CurrentUserContext";
import { toLocalDate } from "../utils/dates";
import { listSwapSkills, rankTopics } from "../utils/matching";
import { createSlot } from "../utils/slots";

const DEFAULT_PROPOSAL = { time: "18:00", minutes: 60 };

/** The state of the request sheet. `input` is the body for the sendRequests endpoint. */
export function useRequestForm({ host, freeSlots, initialSlot, previousMeeting }) {
  const currentUser = useCurrentUser();
  const [note, setNote] = useState("");
  const [values, setValues] = useState(() => ({
    topicId: previousMeeting?.skill?.id,
    swapSkillId: previousMeeting?.swap_skill?.id,
    selectedSlots: initialSlot ? [initialSlot] : [],
    isAnyOne: false,
    isProposing: false,
    proposal: { ...DEFAULT_PROPOSAL, date: shiftDate(toLocalDate(getServerTime()), 1) },
  }));

  const topics = host ? rankTopics(currentUser, host) : [];
  const topic = topics.find(({ id }) => id === values.topicId) ?? topics[0];
  const swapSkills = listSwapSkills(currentUser, host, topic);
  const swapSkill = swapSkills.find(({ id }) => id === values.swapSkillId);
  const hasSlots = freeSlots.length > 0 || values.selectedSlots.length > 0;
  const isProposal = values.isProposing || !hasSlots;
  const slots = isProposal ? [createSlot(values.proposal)] : values.selectedSlots;

  return {
    values,
    updateValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    note,
    setNote,
    topics,
    topic,
    swapSkills,
    swapSkill,
    hasSlots,
    input: {
      host_id: host?.id,
      skill_id: topic?.id,
      swap_skill_id: swapSkill?.id,
      slots: slots.map(({ start_at, end_at }) => ({ start_at, end_at })),
      note,
      any_one: slots.length > 1 && values.isAnyOne,
      is_proposal: isProposal,
    },
  };
}
