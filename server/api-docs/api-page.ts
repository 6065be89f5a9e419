import { accountSchema, aiUsageSchema } from '@miska/core/contract/account';
import { MAX_RECORD_BYTES } from '@miska/core/contract/limits';
import { type RejectionCode, syncRecordSchema } from '@miska/core/contract/sync';
import { foodItemSchema } from '@miska/core/meals/food-item';
import type { z } from 'zod';

import { ERROR_DEFINITIONS } from '../http/api-error';
import { type Endpoint, ENDPOINTS } from '../http/endpoints';
import { COMMON_ERROR_CODES, INPUT_ERROR_CODES, TOKEN_ERROR_CODES } from './error-codes';

const REJECTION_REASONS: Record<RejectionCode, string> = {
  invalid_record: 'It fails its schema, or its `id` belongs to a record of another type.',
  record_too_large: `Its JSON exceeds ${MAX_RECORD_BYTES / 1024} KiB.`,
  profile_limit: "It is a new profile above the plan's limit.",
  unknown_profile: 'Neither the server nor the batch has its profile.',
};

function formatCodes(codes: string[]): string {
  return codes.map((code) => `\`${code}\``).join(', ');
}

function formatFields(schema: z.ZodObject): string {
  const names = Object.entries(schema.shape).map(([name, fieldSchema]) =>
    fieldSchema.safeParse(undefined).success ? `${name}?` : name,
  );
  return `\`{${names.join(', ')}}\``;
}

function formatTable(header: string[], rows: string[][]): string {
  const separator = header.map(() => '---');
  return [header, separator, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function formatResponse(schema: z.ZodObject | undefined): string {
  if (!schema) {
    return '204';
  }
  return schema === accountSchema ? 'the account' : formatFields(schema);
}

function formatEndpoint({ method, url, config, schema }: Endpoint): string {
  const details = [
    config.isPublic && '- Needs no token',
    schema.querystring && `- Query: ${formatFields(schema.querystring)}`,
    schema.body && `- Body: ${formatFields(schema.body)}`,
    `- Response: ${formatResponse(schema.response[200])}`,
    config.errorCodes.length > 0 && `- Errors: ${formatCodes(config.errorCodes)}`,
  ];
  return `### \`${method} ${url}\`\n\n${schema.summary}\n\n${details.filter(Boolean).join('\n')}`;
}

export function createApiPage(): string {
  const objectRows = [
    ['account', formatFields(accountSchema)],
    ['`aiUsage`', formatFields(aiUsageSchema)],
    ['estimated item', formatFields(foodItemSchema)],
  ];
  const recordRows = syncRecordSchema.options.map(({ shape }) => [
    formatCodes([shape.type.value]),
    formatFields(shape.data.unwrap()),
  ]);
  const rejectionRows = Object.entries(REJECTION_REASONS).map(([code, reason]) => [
    formatCodes([code]),
    reason,
  ]);
  const errorRows = Object.entries(ERROR_DEFINITIONS).map(([code, { status, message }]) => [
    formatCodes([code]),
    String(status),
    message,
  ]);

  return `# HTTP API

\`npm run generate:api-docs\` writes this page from the schemas in \`core/contract/\`.
[openapi.json](openapi.json) has the type and range of every field, and [server.md](server.md) has the limits.

Bodies are JSON, ids are UUIDs, and values are metric. \`?\` marks an optional field, and unknown fields are ignored.
An instant is ISO 8601 with seconds and with \`Z\` or an offset: \`2027-01-08T12:00:00+02:00\`.
A request carries \`Authorization: Bearer <token>\` unless its route needs no token.

## Routes

${Object.values<Endpoint>(ENDPOINTS).map(formatEndpoint).join('\n\n')}

## Objects

${formatTable(['Object', 'Fields'], objectRows)}

## Sync records

A record is \`{type, id, profileId, updatedAt, data}\`. \`data\` is \`null\` in a tombstone, and a profile's \`profileId\` is its own \`id\`.
A pull returns ids in lower case and instants as they were pushed.

${formatTable(['`type`', '`data`'], recordRows)}

A push result is \`{id, status, code?}\`, with \`id\` as it was sent, or \`null\` if the record has none.
A record is \`accepted\` if it is new or has a later \`updatedAt\` than the stored one, and is otherwise \`superseded\`.
A profile's tombstone wins whatever \`updatedAt\` says and erases the profile's records; later records of that profile are \`superseded\`.
A \`rejected\` record blocks no other:

${formatTable(['`code`', 'Reason'], rejectionRows)}

A new \`epoch\` means that the server may have lost records: the client pushes all of its own and pulls from cursor 0.
A pull with a cursor that the server has not issued yet changes the epoch and returns the first page.

## Errors

An error is \`{code, message}\`. Branch on \`code\`; \`message\` is for developers.
Any route can return ${formatCodes(COMMON_ERROR_CODES)}; one with input ${formatCodes(INPUT_ERROR_CODES)}; and one with a token ${formatCodes(TOKEN_ERROR_CODES)}.
A failed AI call costs no action.

${formatTable(['`code`', 'Status', 'Meaning'], errorRows)}
`;
}
