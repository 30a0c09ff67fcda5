import { buildContent } from '../content/build/buildContent';
import { missingDownloads } from '../content/fetch/fetchDownloads';
import { runScript } from './project';

// Gradle and Xcode run this before a release build.
runScript(async () => {
  const missing = missingDownloads().map(pin => pin.name);
  if (missing.length > 0) {
    throw new Error(
      `A release needs every download. Run \`npm run content:fetch\` for: ${missing.join(', ')}`,
    );
  }
  await buildContent();
});
