import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

import type { PageAssets } from './pageAssets';

/** Renders `template` with `data` and sends it with the status that `reply` already has. */
export type SendPage = (reply: FastifyReply, template: string, data: object) => FastifyReply;

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

function createContentSecurityPolicy(assets: PageAssets): string {
  return [
    "default-src 'none'",
    `script-src ${createHashSource(assets.visitorScript)}`,
    `style-src ${createHashSource(assets.visitorStyles)} ${createHashSource(assets.articleStyles)}`,
    // The favicon is a data: URL, and the photo preview is a blob: URL.
    'img-src data: blob:',
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function createPageSender(assets: PageAssets): SendPage {
  const eta = new Eta({ rmWhitespace: true });
  for (const [name, source] of Object.entries(assets.templates)) {
    eta.loadTemplate(`@${name}`, source);
  }
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': createContentSecurityPolicy(assets),
    'x-robots-tag': 'noindex',
    vary: 'Accept-Encoding, Accept-Language',
  };

  return (reply, template, data) => {
    const html = eta.render(`@${template}`, { ...data, assets });
    reply.headers(headers);
    if (!new Negotiator(reply.request).encoding(['gzip'])) return reply.send(html);

    // Asynchronous gzip would queue behind photo decoding in the thread pool.
    return reply.header('content-encoding', 'gzip').send(gzipSync(html));
  };
}
