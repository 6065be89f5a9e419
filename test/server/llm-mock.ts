import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import type { FoodItem } from '@miska/core/meals/food-item';

import { startLoopbackHttpServer } from './loopback-http-server';

export const MOCK_ESTIMATE_ITEMS: FoodItem[] = [
  { name: 'Boiled eggs', grams: 100, kcal: 155, proteinG: 13, carbsG: 1, fatG: 11 },
  { name: 'Toast', grams: 30, kcal: 80, proteinG: 3, carbsG: 15, fatG: 1 },
];
const MOCK_COACH_REPLY = 'Add a portion of vegetables to dinner.';

interface ChatRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: {
    model: string;
    messages: { role: string; content: unknown }[];
    response_format: { json_schema: { name: string } };
  };
}

/** Writes the response. One that never ends `response` makes the call hang. */
type Responder = (response: ServerResponse, request: ChatRequest) => void | Promise<void>;

export interface LlmMock {
  /** The value of `LLM_BASE_URL`. */
  baseUrl: string;
  requests: ChatRequest[];
  setResponder(responder: Responder): void;
  /** Clears `requests` and restores the default responder. */
  reset(): void;
  close(): Promise<void>;
}

export function sendCompletion(
  response: ServerResponse,
  message: { content: string | null; refusal?: string },
  finishReason = 'stop',
): void {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify({ object: 'chat.completion', choices: [choice] }));
}

export function sendJsonReply(response: ServerResponse, reply: unknown): void {
  sendCompletion(response, { content: JSON.stringify(reply) });
}

export function sendDefaultReply(response: ServerResponse, { body }: ChatRequest): void {
  if (body.response_format.json_schema.name === 'coach_reply') {
    sendJsonReply(response, { isReferral: false, reply: MOCK_COACH_REPLY });
    return;
  }
  const items = MOCK_ESTIMATE_ITEMS.map((item) => ({ ...item, portionReasoning: 'One serving' }));
  sendJsonReply(response, { items });
}

/** Starts an OpenAI-compatible chat endpoint that records its requests. */
export async function startLlmMock(): Promise<LlmMock> {
  const requests: ChatRequest[] = [];
  let respond: Responder = sendDefaultReply;
  const server = await startLoopbackHttpServer(async (incomingMessage, response) => {
    const body = (await readJson(incomingMessage)) as ChatRequest['body'];
    const request = { path: incomingMessage.url, headers: incomingMessage.headers, body };
    requests.push(request);
    await respond(response, request);
  });

  return {
    baseUrl: `${server.url}/v1`,
    requests,
    setResponder(responder) {
      respond = responder;
    },
    reset() {
      requests.length = 0;
      respond = sendDefaultReply;
    },
    close: server.close,
  };
}
