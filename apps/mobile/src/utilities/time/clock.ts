/** The time at an event. It is the device's time, except in the demo, where it runs faster. */
export interface EventClock {
  getTimeMs: () => number;
  /** Returns the device's time at which this clock reaches `eventTimeMs`. */
  toDeviceTime: (eventTimeMs: number) => number;
}

export const DEVICE_CLOCK: EventClock = {
  getTimeMs: () => Date.now(),
  toDeviceTime: (eventTimeMs) => eventTimeMs
};
