import { readFileSync } from 'node:fs';
import { HERMES_FLAGS, PACKAGER_ARGS } from '../../../scripts/bundlePhone';

const gradleList = name =>
  JSON.parse(
    new RegExp(`^ +${name} = (.+)$`, 'm').exec(readFileSync('android/app/build.gradle', 'utf8'))[1],
  );

test('the bundle that is measured is made with the options of Gradle and Xcode', () => {
  expect(gradleList('hermesFlags')).toEqual(HERMES_FLAGS.android);
  expect(gradleList('extraPackagerArgs')).toEqual(PACKAGER_ARGS);
  expect(readFileSync('ios/.xcode.env', 'utf8').split('\n')).toContain(
    `export EXTRA_PACKAGER_ARGS="${PACKAGER_ARGS.join(' ')}"`,
  );
});
