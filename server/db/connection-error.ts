/**
 * Connection exceptions, insufficient resources, operator intervention, a database that refuses
 * connections, a read-only server after a failover, and an idle transaction's timeout.
 */
const SQLSTATE_PATTERN = /^(08...|53...|57...|55000|25006|25P03)$/;
const SOCKET_CODE_PATTERN = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;
/** pg gives these errors no code. */
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Returns whether `error` or a cause of it means that PostgreSQL is unreachable or overloaded. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_CODE_PATTERN.test(code) ||
    MESSAGE_PATTERN.test(error.message) ||
    isConnectionError(error.cause)
  );
}
