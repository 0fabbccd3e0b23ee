import { inTurn } from '../inTurn';

const MAX_WAITING = 500;

/**
 * For a call that hashes a password, which is slow by design. An address is
 * served one at a time, so a flood of them delays only its sender.
 */
export const inAddressTurn = <Result>(
  { ip }: { ip: string },
  handle: () => Promise<Result>
): Promise<Result> => inTurn(`address ${ip}`, handle, MAX_WAITING);
