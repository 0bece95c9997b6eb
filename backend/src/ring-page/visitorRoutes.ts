import formBody from '@fastify/formbody';
import { ringBodySchema } from '@dingdot/contract/schemas/rings';
import { cleanNote } from '@dingdot/contract/text';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, RateLimitError } from '../core/apiError';
import { prepareErrorReply } from '../core/errorHandler';
import type { RingService } from '../rings/ringService';
import type { SendPage } from './pageSender';
import { createVisitorPageData, pageQuerySchema, type VisitorPageState } from './visitorPage';

type PageRequest = FastifyRequest<{ Params: { token: string } }>;

interface VisitorRouteOptions {
  ringService: RingService;
  sendPage: SendPage;
}

/** The request limit applies after the body is parsed, so that a refusal can return the note. */
const FORM_ROUTE_OPTIONS = {
  config: { rateLimit: { hook: 'preValidation', groupId: 'ring-form' } },
} as const;

function readNote(request: FastifyRequest): string {
  return ringBodySchema.safeParse(request.body).data?.note ?? '';
}

/** The redirect keeps a reload of the result from ringing again. */
function redirectToResult(request: PageRequest, reply: FastifyReply, query: URLSearchParams) {
  const { lang } = pageQuerySchema.parse(request.query);
  if (lang) query.set('lang', lang);
  return reply.redirect(`/r/${request.params.token}?${query.toString()}`, 303);
}

export async function visitorRoutes(
  server: FastifyInstance,
  { ringService, sendPage }: VisitorRouteOptions,
) {
  function sendVisitorPage(reply: FastifyReply, state: VisitorPageState) {
    return sendPage(reply, 'visitor', createVisitorPageData(reply.request, state));
  }

  async function showPage(request: PageRequest, reply: FastifyReply) {
    const doorbell = await ringService.getDoorbell(request.params.token);
    const { result, omitted } = pageQuerySchema.parse(request.query);
    return result === 'sent'
      ? sendVisitorPage(reply, { view: 'sent', doorbell, isNoteOmitted: omitted === 'note' })
      : sendVisitorPage(reply, { view: 'form', doorbell, notice: result });
  }

  async function submitForm(request: PageRequest, reply: FastifyReply) {
    const { token } = request.params;
    const note = readNote(request);
    const hasNote = cleanNote(note) !== null;
    try {
      const { noteAccepted } = await ringService.ring({ token, note });
      const query = new URLSearchParams({ result: 'sent' });
      if (hasNote && !noteAccepted) query.set('omitted', 'note');
      return await redirectToResult(request, reply, query);
    } catch (error) {
      if (!(error instanceof RateLimitError)) throw error;
      if (!hasNote)
        return redirectToResult(request, reply, new URLSearchParams({ result: 'wait' }));

      // A redirect would discard the note, or expose it in the URL.
      const doorbell = await ringService.getDoorbell(token);
      prepareErrorReply(error, reply);
      return sendVisitorPage(reply, { view: 'form', doorbell, notice: 'wait', note });
    }
  }

  server.setErrorHandler((error, request, reply) => {
    const { code } = prepareErrorReply(error, reply);
    if (code === 'not_active') return sendVisitorPage(reply, { view: 'inactive' });

    const notice = code === 'rate_limited' ? 'wait' : 'failed';
    if (notice === 'failed' && request.method !== 'POST') {
      return sendVisitorPage(reply, { view: 'unavailable' });
    }
    return sendVisitorPage(reply, {
      view: 'form',
      doorbell: null,
      notice,
      note: readNote(request),
    });
  });

  await server.register(formBody);

  for (const url of ['/r/:token', '/r/:token/']) {
    server.get(url, showPage);
    server.post(url, FORM_ROUTE_OPTIONS, submitForm);
  }
  for (const url of ['/r', '/r/*']) {
    server.get(url, () => {
      throw new ApiError('not_active');
    });
  }
}
