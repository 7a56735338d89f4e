import { z } from 'zod';
import type { LanguageModelConfig } from '../../config';

/** Leaves 5 s of the app's 15 s timeout for the network. */
const LANGUAGE_MODEL_TIMEOUT_MS = 10_000;

export interface ChatRequest {
  instructions: string;
  text: string;
  answerSchema: object;
}

/** `reason` never quotes the request or the response, so it is safe to log. */
export type ChatResult = { answer: Record<string, unknown> } | { reason: string };

const completionSchema = z.object({
  choices: z
    .array(
      z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) }),
    )
    .min(1),
});
const answerSchema = z.record(z.string(), z.unknown());

function sendRequest(config: LanguageModelConfig, request: ChatRequest): Promise<Response> {
  return fetch(`${config.baseUrl.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(config.apiKey && { authorization: `Bearer ${config.apiKey}` }),
    },
    body: JSON.stringify({
      model: config.model,
      temperature: 0,
      messages: [
        { role: 'system', content: request.instructions },
        { role: 'user', content: request.text },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'listing', strict: true, schema: request.answerSchema },
      },
    }),
    // The text goes to the host that the operator named, and to no other.
    redirect: 'error',
    signal: AbortSignal.timeout(LANGUAGE_MODEL_TIMEOUT_MS),
  });
}

function describeFailure(error: unknown): string {
  if (error instanceof SyntaxError || error instanceof z.ZodError) return 'malformed response';
  const isTimeout = error instanceof Error && error.name === 'TimeoutError';
  return isTimeout ? `no response within ${LANGUAGE_MODEL_TIMEOUT_MS} ms` : 'connection failed';
}

/** Calls an OpenAI-compatible server. It reports every failure as a result and never throws. */
export async function requestChatCompletion(
  config: LanguageModelConfig,
  request: ChatRequest,
): Promise<ChatResult> {
  try {
    const response = await sendRequest(config, request);
    const body = await response.text();
    if (!response.ok) return { reason: `status ${response.status}` };
    const [choice] = completionSchema.parse(JSON.parse(body)).choices;
    if (choice.finish_reason === 'length') return { reason: 'response cut off at the token limit' };
    return { answer: answerSchema.parse(JSON.parse(choice.message.content)) };
  } catch (error) {
    return { reason: describeFailure(error) };
  }
}
