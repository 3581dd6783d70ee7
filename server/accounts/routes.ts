import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { avatarPath, LIMITS, PICTURE_TOO_LARGE } from '@core/community';
import { loginSchema, profileChangeSchema, registrationSchema } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import type { ById, Community } from '../community/context';
import { parseInput } from '../community/parseInput';
import { encodeAvatar, readAvatar, saveAvatar } from './avatars';
import { logIn, register } from './credentials';
import {
  changeProfile,
  deleteAccount,
  follow,
  readAccount,
  readProfile,
  unfollow,
} from './profiles';
import { endSession } from './sessions';

/** The routes that need no session. */
export function addOpenRoutes(app: FastifyInstance, { db, limits }: Community): void {
  app.post('/auth/register', async (request, reply) => {
    const registration = parseInput(registrationSchema, request.body);
    await limits.signUps.spend(request, reply);
    return reply.code(201).send(await register(db, registration));
  });

  app.post('/auth/login', async (request, reply) => {
    const login = parseInput(loginSchema, request.body);
    // Counted before the check and given back after it, so guessing in parallel gains nothing.
    for (const limit of limits.signIns) await limit.spend(request, reply);
    const signedIn = await logIn(db, login);
    for (const limit of limits.signIns) await limit.refund(request);
    return signedIn;
  });

  // An image element cannot send a token. The key is random, and only members are told it.
  app.get<ById>(avatarPath(':id'), async (request, reply) => {
    const jpeg = await readAvatar(db, request.params.id);
    return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(jpeg);
  });
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(() => undefined);
  const upload = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) {
    throw new ApiError(413, 'picture_too_large', PICTURE_TOO_LARGE);
  }
  if (upload) return upload;
  throw new ApiError(400, 'no_picture', 'Send the picture as one file in multipart/form-data');
}

export async function addAccountRoutes(app: FastifyInstance, community: Community): Promise<void> {
  const { db, room, limits, write } = community;
  await app.register(multipart, {
    limits: {
      fileSize: LIMITS.avatarBytes,
      files: 1,
      fields: 5,
      fieldSize: 1024,
    },
  });

  app.post('/auth/logout', async (request, reply) => {
    await endSession(db, request.session);
    await room.dropEndedSessions(request.session.uid);
    return reply.code(204).send();
  });

  app.get('/me', (request) => readAccount(db, request.session.uid));

  app.patch('/me', (request) => {
    const change = parseInput(profileChangeSchema, request.body);
    return write(request, (db, uid) => changeProfile(db, uid, change));
  });

  app.delete('/me', async (request, reply) => {
    const postIds = await write(request, deleteAccount);
    await room.dropEndedSessions(request.session.uid);
    for (const postId of postIds) room.emit('post:hidden', { postId });
    return reply.code(204).send();
  });

  app.post('/me/avatar', { onRequest: limits.avatars.spend }, async (request) => {
    const jpeg = await encodeAvatar(await readUpload(request));
    return write(request, async (db, uid) => {
      await saveAvatar(db, uid, jpeg);
      return readAccount(db, uid);
    });
  });

  app.get<ById>('/users/:id', ({ params, session }) => readProfile(db, params.id, session.uid));

  app.post<ById>('/users/:id/follow', (request) =>
    write(request, (db, uid) => follow(db, uid, request.params.id)),
  );

  app.delete<ById>('/users/:id/follow', (request) =>
    write(request, (db, uid) => unfollow(db, uid, request.params.id)),
  );
}
