/**
 * What every rule and query receives as `ctx`: the server's services, the time at which this
 * piece of work began (`now`), and for a signed-in caller `me` (their profile id) and `sessionId`.
 */
export const contextOf = (services, session) => ({
  now: services.clock.now(),
  me: session?.profileId,
  sessionId: session?.id,
  // The spread comes last because V8 is slow to add properties to a spread copy.
  ...services,
});
