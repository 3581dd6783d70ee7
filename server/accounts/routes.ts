// Signing in, and one's own account.
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { avatarPath, LIMITS } from '@core/community';
import {
  loginSchema,
  passwordChangeSchema,
  profileChangeSchema,
  registrationSchema,
} from '@core/communitySchemas';
import type { ById, Community } from '../community/context';
import { parseInput } from '../community/parseInput';
import { clientAddress } from '../community/trustedProxies';
import { readAvatar, saveAvatar } from './avatars';
import { receiveAvatar } from './avatarUpload';
import { changePassword, logIn, register } from './credentials';
import { changeProfile, deleteAccount, readAccount } from './profiles';
import { endSession } from './sessions';

const EVEN_IF_SUSPENDED = { config: { evenIfSuspended: true } };

/** The routes that need no session. */
export function addOpenRoutes(app: FastifyInstance, { db, limits }: Community): void {
  app.post('/auth/register', async (request, reply) => {
    const registration = parseInput(registrationSchema, request.body);
    await limits.spend('sign_ups', clientAddress(request));
    return reply.code(201).send(await register(db, registration));
  });

  app.post('/auth/login', (request) => {
    const login = parseInput(loginSchema, request.body);
    return limits.guess(clientAddress(request), login.username, () => logIn(db, login));
  });

  // An image element cannot send a token. The key is random, and only members are told it.
  app.get<ById>(avatarPath(':id'), async (request, reply) => {
    const jpeg = await readAvatar(db, request.params.id);
    return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(jpeg);
  });
}

export async function addAccountRoutes(app: FastifyInstance, community: Community): Promise<void> {
  const { db, live, limits, write, erase } = community;
  await app.register(multipart, {
    limits: { fileSize: LIMITS.avatarBytes, files: 1, fields: 5, fieldSize: 1024 },
  });

  app.post('/auth/logout', EVEN_IF_SUSPENDED, async (request, reply) => {
    await write(request, (db) => endSession(db, request.session));
    live.dropSession(request.session);
    return reply.code(204).send();
  });

  app.get('/me', EVEN_IF_SUSPENDED, (request) => readAccount(db, request.session.uid));

  app.patch('/me', (request) => {
    const change = parseInput(profileChangeSchema, request.body);
    return erase(request, (db, uid) => changeProfile(db, uid, change));
  });

  app.delete('/me', EVEN_IF_SUSPENDED, async (request, reply) => {
    const announce = await live.prepareDeparture(request.session.uid);
    await erase(request, deleteAccount);
    announce();
    return reply.code(204).send();
  });

  app.post('/me/password', async (request, reply) => {
    const { session, body } = request;
    const change = parseInput(passwordChangeSchema, body);
    await limits.guess(clientAddress(request), session.username, () =>
      changePassword(db, session, change),
    );
    live.dropOtherSessions(session);
    return reply.code(204).send();
  });

  app.post('/me/avatar', async (request) => {
    await limits.spend('avatars', request.session.uid);
    const jpeg = await receiveAvatar(request);
    return erase(request, async (db, uid) => {
      await saveAvatar(db, uid, jpeg);
      return readAccount(db, uid);
    });
  });
}
