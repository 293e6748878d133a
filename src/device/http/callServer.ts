import type { z } from 'zod';

import { RefusedError, UnreachableError } from '@/shared/services/errors';
import { DEVICE_ID_HEADER } from '@stillgrass/contract/posts';
import { refusalSchema } from '@stillgrass/contract/refusal';

const TIME_LIMIT_MS = 20_000;

type Call<Reply> = {
  path: string;
  /** What a success looks like. A 204 is `z.undefined()`. */
  reply: z.ZodType<Reply>;
  method?: 'GET' | 'POST' | 'DELETE';
  deviceId?: string;
  body?: unknown;
  signal?: AbortSignal;
  timeLimitMs?: number;
};

/** Fails in two ways only. Anything that is not our server's own refusal, such as a Wi-Fi login page, is "unreachable". */
export async function callServer<Reply>(serverUrl: string, call: Call<Reply>): Promise<Reply> {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, call.timeLimitMs ?? TIME_LIMIT_MS);
  call.signal?.addEventListener('abort', abort);
  if (call.signal?.aborted) abort();

  try {
    const response = await fetch(serverUrl + call.path, {
      method: call.method,
      headers: {
        ...(call.deviceId && { [DEVICE_ID_HEADER]: call.deviceId }),
        ...(call.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(call.body),
      signal: request.signal,
    });
    const body: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return call.reply.parse(body);
    if (response.status >= 500) throw new Error(`Status ${response.status}`);
    throw new RefusedError(refusalSchema.parse(body).code);
  } catch (cause) {
    throw cause instanceof RefusedError ? cause : new UnreachableError('The server gave no usable answer', { cause });
  } finally {
    clearTimeout(timer);
    call.signal?.removeEventListener('abort', abort);
  }
}
