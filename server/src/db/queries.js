import sql from "sql-template-tag";

const statementNames = new Map();

function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `q${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * Template tags that run SQL on a pool or one connection, as prepared statements. Every `${value}`
 * becomes a parameter, unless it is a fragment made with `sql`.
 */
export function queriesOn(connection) {
  async function rows(...template) {
    const { text, values } = sql(...template);
    const result = await connection.query({ name: nameOf(text), text, values });
    return result.rows;
  }
  return { rows, run: rows, row: async (...template) => (await rows(...template))[0] };
}
