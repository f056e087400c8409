import { SECOND } from "@twonoons/common";
import { flushPromises, startFakeCall, startLiveCall } from "./support/fakeCall";

const OFFER = { type: "offer", attempt: 1, sdp: "" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  { role: "host", expectedOfferCount: 1 },
  { role: "guest", expectedOfferCount: 0 },
])(
  "when both join at once, the $role sends $expectedOfferCount offers",
  async ({ role, expectedOfferCount }) => {
    const harness = startFakeCall({ role });

    await harness.receiveEvent("call:joined", { seat: "partner" });

    expect(harness.countSignals("offer")).toBe(expectedOfferCount);
  },
);

test("an offer that arrives before the join acknowledgement is answered", async () => {
  const harness = startFakeCall({ role: "guest", partnerSeat: null });

  await harness.receiveSignal(OFFER);

  expect(harness.countSignals("answer")).toBe(1);
});

test("an early candidate is applied only after the offer", async () => {
  const harness = startFakeCall({ role: "guest" });

  await harness.receiveSignal({ type: "candidate", attempt: 1, candidate: "early" });
  expect(harness.connections[0].addIceCandidate).not.toHaveBeenCalled();

  await harness.receiveSignal(OFFER);
  expect(harness.connections[0].addIceCandidate).toHaveBeenCalledWith("early");
});

test("a signal from an earlier attempt is ignored", async () => {
  const harness = startFakeCall({ role: "guest" });
  await harness.receiveSignal({ ...OFFER, attempt: 2 });

  await harness.receiveSignal(OFFER);

  expect(harness.countSignals("answer")).toBe(1);
});

test("a signal from the partner's previous device is ignored", async () => {
  const harness = await startLiveCall("guest");
  await harness.receiveEvent("call:joined", { seat: "second-device" });

  await harness.receiveSignal({ ...OFFER, attempt: 5 }, "partner");

  expect(harness.connections).toHaveLength(1);
});

test("a host without a camera still offers to receive video", async () => {
  const harness = startFakeCall({ role: "host", trackKinds: ["audio"] });

  await flushPromises();

  expect(harness.connections[0].addTransceiver).toHaveBeenCalledWith("video", {
    direction: "recvonly",
  });
});

test("the host restarts ICE after a disconnect", async () => {
  const harness = await startLiveCall("host");

  harness.connections[0].changeState("disconnected");
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect(harness.state.phase).toBe("reconnecting");
  expect(harness.connections[0].restartIce).toHaveBeenCalled();
});

test("the host rebuilds the connection if the ICE restart fails", async () => {
  const harness = await startLiveCall("host");

  harness.connections[0].changeState("failed");
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(harness.connections[0].close).toHaveBeenCalled();
  expect(harness.sentSignals.at(-1)).toMatchObject({ type: "offer", attempt: 2 });
});

test("the guest asks the host to repair a disconnect", async () => {
  const harness = await startLiveCall("guest");

  harness.connections[0].changeState("disconnected");
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect(harness.countSignals("repair")).toBe(1);
});

test("the call stays live when only the partner's socket drops", async () => {
  const harness = await startLiveCall("host");

  await harness.receiveEvent("call:left", { seat: "partner", for_good: false });

  expect(harness.state.phase).toBe("live");
});

test("the call returns to waiting when the partner hangs up", async () => {
  const harness = await startLiveCall("host");

  await harness.receiveEvent("call:left", { seat: "partner", for_good: true });

  expect(harness.state.phase).toBe("waiting");
});

test("high packet loss is reported as poor quality", async () => {
  const harness = await startLiveCall("host");
  harness.connections[0].getStats.mockResolvedValue(
    new Map([["video", { type: "inbound-rtp", packetsLost: 20, packetsReceived: 100 }]]),
  );

  await jest.advanceTimersByTimeAsync(3 * SECOND);

  expect(harness.state.hasPoorQuality).toBe(true);
});

test("leaving closes the connection and every timer", async () => {
  const harness = await startLiveCall("host");

  harness.call.leaveCall();

  expect(harness.connections[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
