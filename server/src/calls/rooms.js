/** Holds the one socket that has a person's seat in a call. */
const seatRoom = (roomName, profileId) => `${roomName}:${profileId}`;

/** Puts a socket into the room, and any other device of the same person out of it. */
export function enterRoom({ me }, socket, { room_name, seat }) {
  const rooms = [room_name, seatRoom(room_name, me)];
  const otherDevices = socket.to(seatRoom(room_name, me));
  otherDevices.emit("call:replaced", { seat });
  otherDevices.socketsLeave(rooms);
  socket.join(rooms);
  socket.to(room_name).except(rooms[1]).emit("call:joined", { seat });
}

export function exitRoom({ me }, socket, { room_name }) {
  socket.leave(room_name);
  socket.leave(seatRoom(room_name, me));
}

/** Ends a meeting's call, once the transaction has committed. */
export function closeRoom({ afterCommit, realtime }, { room_name }) {
  afterCommit(() => {
    realtime.io.to(room_name).emit("call:closed", { room_name });
    realtime.io.in(room_name).socketsLeave(room_name);
  });
}
