import { APIError, OpenAI } from 'openai';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { ApiError } from '../http/api-error';

/** Shorter than the app's 20 s, so that the app receives `llm_failed`. */
const DEFAULT_TIMEOUT_MS = 17_000;

const REASONING_PATTERN = /^\s*<think>.*?<\/think>/s;

export interface LlmConfig {
  /** An OpenAI-compatible endpoint, with its `/v1` path. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** Has no `max_tokens`, which hosted reasoning models reject. */
export type Prompt = Pick<
  ChatCompletionCreateParamsNonStreaming,
  'messages' | 'response_format' | 'max_completion_tokens'
>;

interface ChatClient {
  /** Returns the validated JSON reply, or throws `llm_failed`. */
  requestJson<Reply>(
    prompt: Prompt,
    schema: z.ZodType<Reply>,
    signal?: AbortSignal,
  ): Promise<Reply>;
}

/** The client library throws on neither a refusal nor a truncated reply. */
function getReplyText(completion: OpenAI.ChatCompletion): string {
  const [choice] = completion.choices;
  if (!choice?.message.content || choice.message.refusal) {
    throw new ApiError('llm_failed', { message: 'The LLM refused or gave an empty reply.' });
  }
  if (choice.finish_reason === 'length' || choice.finish_reason === 'content_filter') {
    throw new ApiError('llm_failed', { message: "The LLM's reply is truncated." });
  }
  return choice.message.content;
}

/** Some servers leave the model's reasoning or a Markdown code fence around the JSON object. */
function extractJson(replyText: string): string {
  const answer = replyText.replace(REASONING_PATTERN, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** Never quotes the message of `error`, which can repeat the prompt or the reply. */
function describeFailure(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof z.ZodError) {
    return `The LLM's reply is invalid at "${error.issues[0]?.path.join('.')}".`;
  }
  if (error instanceof APIError) {
    return error.status === undefined
      ? 'The connection to the LLM failed or was aborted.'
      : `The LLM answered with status ${error.status}.`;
  }
  return "The LLM's reply is not the expected JSON.";
}

export function createChatClient(config: LlmConfig): ChatClient {
  const { baseUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = config;
  const client = new OpenAI({
    baseURL: baseUrl,
    // The library demands a key. A `null` header omits it for an endpoint that takes none.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === undefined ? { Authorization: null } : {},
    // These otherwise come from OPENAI_* variables.
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async requestJson(prompt, schema, callerSignal) {
      // The library's own timeout ends at the response headers.
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
      try {
        const completion = await client.chat.completions.create({ model, ...prompt }, { signal });
        const json = extractJson(getReplyText(completion));
        return schema.parse(JSON.parse(json));
      } catch (cause) {
        const message = timeoutSignal.aborted
          ? `The LLM did not answer within ${timeoutMs} ms.`
          : describeFailure(cause);
        throw new ApiError('llm_failed', { message, cause });
      }
    },
  };
}
