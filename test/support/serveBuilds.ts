import { serveBuild } from '../../scripts/serve';

/** Serves the dev entry's build, unless MUNIS_URL names a running `npm run dev`. */
export default async function serveBuilds() {
  if (process.env.MUNIS_URL) return;
  const { url, stop } = await serveBuild('dist/dev');
  process.env.MUNIS_URL = url;
  return stop;
}
