interface DriverError {
  code?: string;
  message?: string;
}

/** Drizzle wraps the driver's error. */
const driverError = (error: unknown): DriverError =>
  ((error as Error).cause ?? error) as DriverError;

export const isDeadlock = (error: unknown): boolean =>
  driverError(error).code === '40P01';

/** A value that PostgreSQL cannot hold, such as a date in the year zero. */
export const isBadValue = (error: unknown): boolean =>
  /^22...$/.test(driverError(error).code ?? '');

const OUTAGE_CODE =
  /^(08...|25P03|53...|57P0.|58030|ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Cannot use a pool after|timeout exceeded when trying to connect)/;

/** The database is down, restarting or full: the same call may work later. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
