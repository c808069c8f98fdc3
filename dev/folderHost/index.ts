import express, { type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { realpathSync } from 'node:fs';
import { diskStatsOf, volumesOf } from '../host/desktopStorage';
import { startEngine } from '../host/engineProcess';
import { listenOnLoopback, LOOPBACK } from '../loopback';
import { findEscape } from './confinement';

const MAX_CALL_SIZE = '256mb';

const digestOf = (text: string) => createHash('sha256').update(text).digest();

/** A browser sends no Origin for a picture, but its Referer says the same. */
const originOf = (request: Request) =>
  request.get('Origin') ?? URL.parse(request.get('Referer') ?? '')?.origin;

const refuseUnless =
  (isAllowed: (request: Request) => boolean, reason: string): RequestHandler =>
  (request, response, next) =>
    isAllowed(request) ? next() : response.status(403).type('text').send(reason);

const sayWhatFailed: ErrorRequestHandler = (error, _request, response, _next) =>
  response
    .status(error.status ?? 500)
    .type('text')
    .send(error.message);

/** Lets the preview at `previewUrl`, and nobody else, run the real engine inside one folder. */
export async function startFolderHost(folder: string, previewUrl: string) {
  const root = realpathSync.native(folder);
  if (root === '/') throw new Error('Give the preview a folder, not the whole disk.');
  const token = randomBytes(24).toString('hex');
  const engine = startEngine(['sh', '-c', 'cd "$0" && exec "$@"', root]);

  const app = express()
    .use(
      refuseUnless(
        (request) => request.get('Host') === `${LOOPBACK}:${request.socket.localPort}`,
        'This host answers only at its loopback address.',
      ),
      refuseUnless((request) => originOf(request) === previewUrl, 'Only the preview may ask.'),
      (_request, response, next) => {
        response.set('Access-Control-Allow-Origin', previewUrl);
        // A web page in the folder, once opened, must not run with the token in its address.
        response.set('Content-Security-Policy', "default-src 'none'; media-src 'self'");
        next();
      },
      refuseUnless(
        ({ query }) => timingSafeEqual(digestOf(String(query.token)), digestOf(token)),
        'This address is from another run. Open the one that the terminal shows.',
      ),
      express.json({ type: () => true, limit: MAX_CALL_SIZE }),
      refuseUnless(
        ({ body, query }) => findEscape(root, [body, query.path]) === undefined,
        `The preview may not reach outside ${root}.`,
      ),
    )
    .get('/folder', (_request, response) =>
      response.json({ id: digestOf(root).toString('hex', 0, 8), volumes: volumesOf([root]) }),
    )
    .get('/disk', (_request, response) => response.json(diskStatsOf(root)))
    .get('/file', ({ query }, response) =>
      response.sendFile(String(query.path), { dotfiles: 'allow' }),
    )
    // The engine gets what was checked, written afresh, and not the text that was sent.
    .post(/^\/engine\/(\w+)$/, async ({ params, body = {} }, response) =>
      response.type('json').end(await engine.transport(String(params[0]), JSON.stringify(body))),
    )
    .use(sayWhatFailed);

  const server = await listenOnLoopback(app);
  return {
    root,
    token,
    port: server.port,
    stop: async () => void (await Promise.all([server.stop(), engine.stop()])),
  };
}
