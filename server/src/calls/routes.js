import { joinCall, leaveCall, requireCall, stayInCall } from "./seats.js";

export const events = {
  "call:join": joinCall,
  "call:stay": (ctx, _input, socket) => stayInCall(ctx, socket),
  "call:leave": (ctx, _input, socket) => leaveCall(ctx, socket, { forGood: true }),
  "call:signal"(ctx, { to, signal }, socket) {
    const { room_name, seat } = requireCall(ctx, socket);
    socket.to(room_name).emit("call:signal", { from: seat, to, signal });
  },
  disconnect: (ctx, socket) => leaveCall(ctx, socket, { forGood: false }),
};
