// Speaks to a running server over HTTP and Socket.IO, as a member or as nobody.
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type { Account, Post } from '@core/community';

export const PASSWORD = 'test-password';

export function clientOf(url: string, token?: string, extraHeaders: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export const passagePost = (fields: object = {}) => ({
  id: randomUUID(),
  surah: 36,
  ayahFrom: 1,
  ayahTo: 5,
  reciterId: 'alafasy',
  caption: '',
  ...fields,
});

export function pictureForm(bytes: Uint8Array) {
  const form = new FormData();
  form.append('avatar', new Blob([new Uint8Array(bytes)]), 'avatar.jpg');
  return form;
}

let members = 0;

export async function signUp(url: string, displayName = `Member ${members + 1}`) {
  const registration = { username: `member${++members}`, password: PASSWORD, displayName };
  const { status, body } = await clientOf(url).post('/auth/register', registration);
  if (status !== 201) throw new Error(body.message);
  const client = clientOf(url, body.token);
  async function publish(fields?: object): Promise<Post> {
    const answer = await client.post('/posts', passagePost(fields));
    if (answer.status !== 201) throw new Error(answer.body.message);
    return answer.body;
  }
  const feedIds = async (tab = 'discover'): Promise<string[]> =>
    (await client.get(`/feed?tab=${tab}&cursor=`)).body.posts.map((post: Post) => post.id);
  return { ...(body.user as Account), token: body.token as string, ...client, publish, feedIds };
}

export type Member = Awaited<ReturnType<typeof signUp>>;

export const signUpMany = (url: string, count: number) =>
  Promise.all(Array.from({ length: count }, () => signUp(url)));

/** Joins the feed room and records what it is told. Rejects when the server refuses. */
export async function listen(url: string, token?: unknown) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  const events: [name: string, payload: Record<string, unknown>][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', reject);
  });
  return { socket, events };
}
