import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { inProject } from '../../../scripts/project';
import { idSchema } from '../../../src/features/values';

export const id = v.pipe(idSchema, v.regex(/^[a-z]+(-[a-z\d]+)*$/));
export const english = v.pipe(v.string(), v.regex(/^[^ء-ي]+$/));
export const bilingual = v.strictObject({
  en: english,
  ar: v.pipe(v.string(), v.regex(/^[^a-z]+$/i)),
});
export const vowelled = v.pipe(v.string(), v.regex(/^[ء-غف-\u0652 ،.]+$/));

/** Reads a folder's JSON files. One that fails its schema stops the build, and is named. */
export const readerOf =
  (folder: string) =>
  <Schema extends v.GenericSchema>(file: string, schema: Schema) => {
    const json: unknown = JSON.parse(readFileSync(inProject(folder, file), 'utf8'));
    const result = v.safeParse(schema, json);
    if (!result.success) throw new Error(`${folder}/${file}\n${v.summarize(result.issues)}`);
    return result.output;
  };
