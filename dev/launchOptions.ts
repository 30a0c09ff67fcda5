import * as v from 'valibot';

const launchSchema = v.object({
  /** Replaces what is stored: with nothing, a new user in London, or ten years of records. */
  seed: v.optional(v.picklist(['fresh', 'london', 'week', 'decade'])),
  now: v.optional(
    v.pipe(
      v.string(),
      v.check(text => !Number.isNaN(Date.parse(text)), '`now` is not an ISO time'),
    ),
  ),
  lang: v.optional(v.picklist(['en', 'ar'])),
  theme: v.optional(v.picklist(['light', 'dark'])),
  /** JSON of further settings. */
  settings: v.optional(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown()))),
});

export type LaunchOptions = v.InferOutput<typeof launchSchema>;

export function launchPath(path: string, { settings, ...plain }: LaunchOptions): string {
  const pairs = Object.entries({ ...plain, settings: settings && JSON.stringify(settings) });
  const query = new URLSearchParams(pairs.filter((pair): pair is [string, string] => !!pair[1]));
  return `${path}${path.includes('?') ? '&' : '?'}${query}`;
}

/** Reads the options and takes them out of the address, so that a reload does not seed again. */
export function takeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);
  const given = Object.fromEntries(url.searchParams);
  // An offset's unescaped plus sign arrives as a space.
  const options = v.parse(launchSchema, { ...given, now: given.now?.replace(' ', '+') });
  for (const name of Object.keys(launchSchema.entries)) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return options;
}
