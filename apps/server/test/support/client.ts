export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise the bytes. */
  body: ReturnType<JSON['parse']>;
}

/** Calls a path under /api. A body is sent as JSON unless it is a form. */
export type Client = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Answer>;

export function createClient(url: string, token?: string): Client {
  return async (method, path, body, headers) => {
    const json = body !== undefined && !(body instanceof FormData);
    const answer = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await answer.arrayBuffer());
    const isJson = bytes.length > 0 && answer.headers.get('content-type')?.includes('json');
    return {
      status: answer.status,
      headers: answer.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}
