import type { Language } from '@mining-permits/contract/enums';
import {
  REFUSALS,
  type RefusalCode,
} from '@mining-permits/contract/phrases/catalogue';
import type { RefusalBody } from '@mining-permits/contract/schemas/common';
import { say, type Params } from './words';

/** Thrown to turn a request down. Its transaction rolls back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    /** Fills the phrase. `field` also names the input at fault. */
    readonly params?: Params & { field?: string }
  ) {
    super(code);
  }

  get status(): number {
    return REFUSALS[this.code].status;
  }

  body(language: Language): RefusalBody {
    return {
      code: this.code,
      message: say(language, this.code, this.params),
      field: this.params?.field,
    };
  }
}

export const tooLarge = (limitBytes: number): Refusal =>
  new Refusal('too_large', { limit: limitBytes / 1024 / 1024 });

/** A record that is missing and one that the caller may not see look alike. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw new Refusal('not_found');
  return row;
}

/** One job's result in a batch, where a refusal must not sink the others. */
export function outcomeOf<Result>(decide: () => Result): Result | Refusal {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** A reason not to start or to run a command, fit to show to the operator. */
export class OperatorError extends Error {}

/** Another process has the embedded database open. */
export class FolderInUse extends OperatorError {}
