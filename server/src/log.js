import pino from "pino";

// Errors from pg and SMTP carry row values and addresses, so only these fields are kept.
function err({ name, code, message, stack }) {
  const withoutAddresses = (text) => text?.replace(/[^\s<>/]+@[^\s<>]+/g, "[address]");
  return { name, code, message: withoutAddresses(message), stack: withoutAddresses(stack) };
}

export const createLog = (level, destination) => pino({ level, serializers: { err } }, destination);
