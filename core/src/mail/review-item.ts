import { z } from 'zod';
import { carReference } from '../imports/car-reference';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** The parts of an unreadable mail that were beyond doubt. */
const partlyRead = z
  .object({
    platformName: field.name,
    externalRef: field.name,
    guestName: field.name,
    car: carReference,
    pickupLocal: field.localTime,
    returnLocal: field.localTime,
    earnings: field.signedAmount,
  })
  .partial();
export type PartlyRead = z.output<typeof partlyRead>;

/** What waits under Needs review: a mail that could not be read, or a file in another currency. */
export const reviewItems = defineKind({
  noun: 'mail',
  path: '/review',
  fields: {
    dismissed: z.boolean().default(false),
    /** The trip that the host made of it. */
    tripId: field.optionalId,
  },
  managed: {},
  derived: {
    sender: field.shortText,
    subject: field.shortText,
    text: field.longText,
    reason: field.longText,
    read: partlyRead,
    receivedAt: field.instant,
  },
});

export type ReviewItem = z.output<typeof reviewItems.record>;

/** The `sender` of an item made from an uploaded file. A mail's `sender` is lower case, so it never equals this. */
export const FILE_SENDER = 'Imported file';

export const getReviewSource = ({ sender }: ReviewItem): 'file' | 'mail' => (sender === FILE_SENDER ? 'file' : 'mail');
