import { createAdapter } from "@socket.io/postgres-adapter";
import { SECOND } from "@twonoons/common";
import { Server } from "socket.io";
import { createClusterLink } from "./clusterLink.js";
import { roomOfPerson, roomOfSession, serveSockets } from "./serveSockets.js";

/** Socket.IO across every server process. */
export function createRealtime(services, http, events) {
  const { guard, log } = services;
  const io = new Server(http, {
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    pingInterval: 15 * SECOND,
    pingTimeout: 15 * SECOND,
  });

  const link = createClusterLink(services, {
    onSessionEnded(sessionId) {
      guard.end(sessionId);
      io.local.in(roomOfSession(sessionId)).disconnectSockets(true);
    },
    onLost: () => guard.trustCache(false),
    onListening() {
      guard.trustCache(true);
      // Events may have been missed. Apps reconnect by themselves, sign in again and catch up.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },
  });
  const errorHandler = (err) => log.warn({ err }, "an event did not reach the other servers");
  io.adapter(createAdapter(link.pool, { errorHandler, payloadThreshold: 7900 }));
  const sockets = serveSockets(services, io, events);

  const emitLocally = (profileIds, event, payload) =>
    io.local.to(profileIds.map(roomOfPerson)).emit(event, payload);
  io.on("emit_to_people", emitLocally);

  return {
    io,
    listening: link.listening,
    flush: link.flush,
    /** Emits to every device of these people. */
    emit(profileIds, event, payload) {
      if (profileIds.length === 0) return;
      // io.to() would wait for the adapter's database round trip before emitting locally.
      emitLocally(profileIds, event, payload);
      io.serverSideEmit("emit_to_people", profileIds, event, payload);
    },
    async close() {
      await io.close();
      await sockets.settled();
      await link.close();
    },
  };
}
