/** The largest body of `POST /sync/push`, in UTF-8 bytes. A larger one fails as a whole. */
export const MAX_PUSH_BODY_BYTES = 4 * 1024 * 1024;

/** The largest sync record, as JSON in UTF-8 bytes. The largest valid meal is under half of it. */
export const MAX_RECORD_BYTES = 64 * 1024;
