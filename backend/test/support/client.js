import { request } from 'node:http';

/** Calls to one server, as one account if there is a `token`. Plain objects are sent as JSON. */
export function clientOf({ address }, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await fetch(address + path, {
      method,
      body: body?.constructor === Object ? JSON.stringify(body) : body,
      duplex: 'half',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

export const second = (count) => new Date(Date.UTC(2026, 0, 1, 0, 0, count)).toISOString();

export const item = (id, seconds, fields) => ({
  id,
  updatedAt: second(seconds),
  deleted: false,
  ...fields,
});

export const backUp = (client, book, headers) =>
  client.put('/backup/songs', { songs: [], playlists: [], ...book }, headers);

export const byId = (items) => items.toSorted((a, b) => a.id.localeCompare(b.id));

export async function storedBook(client) {
  const { body } = await client.get('/backup/songs');
  return { ...body, songs: byId(body.songs), playlists: byId(body.playlists) };
}

/** A request that promises `size` bytes and has sent none yet. */
export function startUpload({ address }, token, path, size) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': size };
  const upload = request(address + path, { method: 'PUT', headers });
  upload.flushHeaders();
  return upload;
}
