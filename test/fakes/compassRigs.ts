import { Subject } from 'rxjs';
import { steeredCompass } from '../../dev/standIns/compass';
import { browserCompass } from '../../src/services/browser/browserCompass';
import { COMPASS_INTERVAL_MS } from '../../src/services/compass';
import { phoneCompass } from '../../src/services/phone/phoneCompass';

const DEGREE = Math.PI / 180;

/**
 * A vector of the world (east, north, up) in the axes of a device whose user faces `heading`, lifts
 * the screen's top by `pitch`, leans it by `roll`, and has turned the device left by `rotation`.
 */
function seenByDevice(vector, { heading, pitch = 0, roll = 0, rotation = 0 }) {
  const turns = [
    [0, 1, -heading],
    [1, 2, pitch],
    [2, 0, roll],
    [0, 1, rotation],
  ];
  const seen = [...vector];
  for (const [a, b, degrees] of turns) {
    const [sin, cos] = [Math.sin(degrees * DEGREE), Math.cos(degrees * DEGREE)];
    [seen[a], seen[b]] = [seen[a] * cos + seen[b] * sin, seen[b] * cos - seen[a] * sin];
  }
  return { x: seen[0], y: seen[1], z: seen[2] };
}

export function phoneRig(system) {
  const sensors = {
    accelerometer: new Subject(),
    magnetometer: new Subject(),
    setUpdateIntervalForType: jest.fn(),
  };
  return {
    sensors,
    compass: phoneCompass(sensors, system),
    hold({ field = [0, 19, -45], accuracy = 3, ...pose }) {
      sensors.accelerometer.next(seenByDevice([0, 0, system === 'ios' ? -1 : 9.81], pose));
      sensors.magnetometer.next({
        ...seenByDevice(field, pose),
        accuracy,
        screenRotation: pose.rotation ?? 0,
      });
    },
    lackSensor: () => sensors.magnetometer.error('Sensor magnetometer is not available'),
    isRunning: () => sensors.accelerometer.observed || sensors.magnetometer.observed,
  };
}

export function browserRig(type = 'deviceorientationabsolute') {
  const listeners = new Map();
  const page = {
    [`on${type}`]: null,
    screen: { orientation: { angle: 0 } },
    addEventListener: (name, listener) => listeners.set(name, listener),
    removeEventListener: name => listeners.delete(name),
  };
  const send = event => listeners.get(type)?.(event);
  return {
    send,
    compass: browserCompass(page),
    hold(pose) {
      const [east, north, up] = [
        [1, 0, 0],
        [0, 1, 0],
        [0, 0, 1],
      ].map(axis => seenByDevice(axis, pose));
      page.screen.orientation.angle = pose.rotation ?? 0;
      send({
        absolute: true,
        alpha: Math.atan2(-east.y, north.y) / DEGREE,
        beta: Math.asin(up.y) / DEGREE,
        gamma: Math.atan2(-up.x, up.z) / DEGREE,
      });
    },
    lackSensor: () => send({ absolute: true, alpha: null, beta: null, gamma: null }),
    isRunning: () => listeners.size > 0,
  };
}

export function standInRig() {
  const panel = { state: 'working', heading: 0 };
  const compass = steeredCompass(
    () => panel.state,
    () => String(panel.heading),
  );
  function steer(change) {
    Object.assign(panel, change);
    jest.advanceTimersByTime(COMPASS_INTERVAL_MS);
  }
  return {
    compass,
    hold: steer,
    lackSensor: () => steer({ state: 'missing' }),
    isRunning: () => jest.getTimerCount() > 0,
  };
}
