import { findSkillByName, insertSkill, searchSkills } from "./queries.js";

export const routes = {
  async skills(ctx, input) {
    const found = await searchSkills(ctx, input);
    return {
      items: found.map(({ is_exact, ...skill }) => skill),
      has_exact_match: found.some((skill) => skill.is_exact),
    };
  },

  async addSkill(ctx, skill) {
    const existing = await findSkillByName(ctx, skill.name);
    if (existing) return existing;
    await ctx.limit("skills", ctx.me);
    return (await insertSkill(ctx, skill)) ?? findSkillByName(ctx, skill.name);
  },
};
