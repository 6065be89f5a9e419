/** Session tokens are keyed by account, so a late request never carries another account's token. */
export interface TokenStorage {
  readToken(accountId: string): Promise<string | null>;
  writeToken(accountId: string, token: string): Promise<void>;
  deleteToken(accountId: string): Promise<void>;
}
