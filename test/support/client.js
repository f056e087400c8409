import assert from "node:assert/strict";
import { api, serverEvents, urlOf } from "@twonoons/common";
import { io } from "socket.io-client";

const refusalFrom = (error) => Object.assign(new Error(error.message), error);

/** An answer must fit its schema, and hold nothing that the schema leaves out. */
function checked(schema, answer) {
  assert.deepEqual(answer, schema.parse(answer));
  return answer;
}

function bodyOf(endpoint, input, file) {
  if (endpoint.hasBody) return JSON.stringify(input);
  if (!file) return undefined;
  const form = new FormData();
  form.append(endpoint.upload, new Blob([file.bytes ?? file]), file.name ?? "photo.jpg");
  return form;
}

/** One device. Every route is a method: `await ana.acceptRequest({ id })`. A refusal throws. */
export function createClient(url, tokens = {}) {
  const client = { url, tokens, id: tokens.profile_id, headers: {}, sockets: [] };

  client.fetch = (endpoint, input = {}, file = undefined) =>
    fetch(client.url + urlOf(endpoint, input), {
      method: endpoint.method,
      redirect: "manual",
      body: bodyOf(endpoint, input, file),
      headers: {
        ...(endpoint.hasBody && { "Content-Type": "application/json" }),
        ...(client.tokens.access_token && {
          Authorization: `Bearer ${client.tokens.access_token}`,
        }),
        ...client.headers,
      },
    });

  async function withFreshToken(attempt) {
    try {
      return await attempt();
    } catch (error) {
      if (error.code !== "token_expired") throw error;
      client.tokens = await client.refresh(client.tokens);
      return attempt();
    }
  }

  for (const [name, endpoint] of Object.entries(api)) {
    client[name] = (input, file) =>
      withFreshToken(async () => {
        const response = await client.fetch(endpoint, input, file);
        if (response.status >= 400) throw refusalFrom((await response.json()).error);
        if (endpoint.output) return checked(endpoint.output, await response.json());
        return endpoint.file ? Buffer.from(await response.arrayBuffer()) : response;
      });
  }

  /** A connected socket, with `ask(event, input)` and `heard(event)`. */
  client.connect = (options) =>
    withFreshToken(async () => {
      const socket = io(client.url, {
        transports: ["websocket"],
        auth: { token: client.tokens.access_token },
        reconnection: false,
        forceNew: true,
        ...options,
      });
      client.sockets.push(socket);
      const log = [];
      socket.onAny((event, payload) => log.push([event, checked(serverEvents[event], payload)]));
      socket.heard = (event) =>
        log.filter(([name]) => name === event).map(([, payload]) => payload);
      socket.ask = async (event, input = {}) => {
        const { data, error } = await socket.timeout(10_000).emitWithAck(event, input);
        if (error) throw refusalFrom(error);
        return data;
      };
      await new Promise((resolve, reject) => {
        socket.once("connect", resolve);
        socket.once("connect_error", (error) => reject(refusalFrom(error.data ?? error)));
      });
      return socket;
    });

  return client;
}
