import * as v from 'valibot';
import { WIRD_ITEM_TYPES } from '../texts';
import { idSchema, wholeNumber } from '../values';

export const wirdItemSchema = v.object({
  id: idSchema,
  type: v.picklist(WIRD_ITEM_TYPES),
  refId: idSchema,
  order: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

export type WirdItem = v.InferOutput<typeof wirdItemSchema>;

/** Something that a wird can hold. It can be done whether or not the wird holds it. */
export type Activity = Pick<WirdItem, 'type' | 'refId'>;

export const activityKey = ({ type, refId }: Activity): string => `${type}:${refId}`;

export const isAmong = (activities: Activity[], activity: Activity): boolean =>
  activities.some(({ type, refId }) => type === activity.type && refId === activity.refId);
