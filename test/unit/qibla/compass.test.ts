import fc from 'fast-check';
import { turnBetween } from '../../../src/utils/angles';
import { browserRig, phoneRig, standInRig } from '../../fakes/compassRigs';

jest.useFakeTimers();

function readingsOf(rig, act) {
  const readings = [];
  const stop = rig.compass.watch(reading => readings.push(reading));
  act(rig);
  stop();
  return readings;
}

describe.each([
  ['iOS', () => phoneRig('ios')],
  ['Android', () => phoneRig('android')],
  ['a browser', browserRig],
  ['the stand-in', standInRig],
])('the compass of %s', (_, makeRig) => {
  const expectHeading = pose => {
    const [reading] = readingsOf(makeRig(), rig => rig.hold(pose));
    expect(turnBetween(reading.magneticHeading, pose.heading)).toBeCloseTo(0, 3);
    expect(reading.isReliable).toBe(true);
  };
  const between = (min, max) => fc.integer({ min, max });
  const facing = { heading: between(0, 359), rotation: fc.constantFrom(0, 90, 180, 270) };

  test('gives the way that the user faces, at any tilt and screen rotation', () => {
    expectHeading({ heading: 119, rotation: 90 });
    fc.assert(
      fc.property(
        fc.record({ ...facing, pitch: between(-40, 40), roll: between(-40, 40) }),
        expectHeading,
      ),
    );
  });

  test('holds when the device is raised upright and beyond', () => {
    expectHeading({ heading: 119, pitch: 90 });
    fc.assert(fc.property(fc.record({ ...facing, pitch: between(40, 110) }), expectHeading));
  });

  test('reports a missing sensor', () => {
    expect(readingsOf(makeRig(), rig => rig.lackSensor())).toEqual(['missing']);
  });

  test('runs only while it is watched', () => {
    const rig = makeRig();
    expect(rig.isRunning()).toBe(false);
    readingsOf(rig, () => expect(rig.isRunning()).toBe(true));
    expect(rig.isRunning()).toBe(false);
  });
});

test('a phone skips empty samples, and distrusts low accuracy and a magnet', () => {
  const readings = readingsOf(phoneRig('android'), ({ hold, sensors }) => {
    expect(sensors.setUpdateIntervalForType).toHaveBeenCalledTimes(2);
    hold({ heading: 0, field: [0, 0, 0] });
    hold({ heading: 0, accuracy: 1 });
    hold({ heading: 0, field: [0, 150, -45] });
    hold({ heading: 0, accuracy: 2 });
  });
  expect(readings.map(reading => reading.isReliable)).toEqual([false, false, true]);
});

test('Safari’s own heading is used, and angles from an arbitrary start are not', () => {
  const readings = readingsOf(browserRig('deviceorientation'), ({ send }) => {
    send({ alpha: 10, webkitCompassHeading: 119, webkitCompassAccuracy: -1 });
    send({ absolute: false, alpha: 10, beta: 0, gamma: 0 });
  });
  expect(readings).toEqual([{ magneticHeading: 119, isReliable: false }, 'missing']);
});
