import type { TimeName } from '../prayers';

type FaultReason =
  | 'tooLarge'
  | 'unreadable'
  | 'notText'
  | 'noHeader'
  | 'noColumn'
  | 'noDates'
  | 'noRows'
  | 'openQuote'
  | 'badDate'
  | 'noMonth'
  | 'ambiguousDate'
  | 'repeatedDate'
  | 'noTime'
  | 'badTime'
  | 'outOfOrder';

type Where = { row?: number; value?: string; name?: TimeName };

/** Why a timetable file is refused. Rows are numbered as a spreadsheet numbers them. */
export class FileFault extends Error {
  constructor(
    readonly reason: FaultReason,
    readonly where: Where = {},
  ) {
    super(reason);
  }
}
