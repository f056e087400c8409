import { createPool } from "../db/pool.js";

/**
 * The two connections through which server processes talk. One publishes, so events keep their
 * order. The other listens, for the adapter (which reopens it when lost) and for ended sessions.
 */
export function createClusterLink({ settings, log }, { onSessionEnded, onListening, onLost }) {
  const publisher = createPool(settings.DATABASE_URL, { log, max: 1 });
  const listener = createPool(settings.DATABASE_URL, { log, max: 1 });
  let announceListening;

  async function connect() {
    const client = await listener.connect();
    function handleError(error) {
      onLost();
      client.release(error);
    }
    client.once("error", handleError);
    // The adapter releases the client at shutdown, and a second release would throw.
    listener.once("release", () => client.off("error", handleError));
    client.on("notification", ({ channel, payload }) => {
      if (channel === "session_ended") onSessionEnded(JSON.parse(payload).session_id);
    });
    await client.query("listen session_ended");
    if (listener.ending) {
      client.release();
    } else {
      onListening();
      announceListening();
    }
    return client;
  }

  return {
    pool: { connect, query: (...query) => publisher.query(...query) },
    listening: new Promise((resolve) => (announceListening = resolve)),
    /** Resolves once everything emitted so far has been published. */
    flush: () => publisher.query("select"),
    close: () => Promise.all([publisher.end(), listener.end()]),
  };
}
