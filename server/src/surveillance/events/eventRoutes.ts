import { OFFICERS } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  BatchOutcome,
  CheckpointEvent,
  EventQuery,
  NeedsPlateQuery,
  NewEvent,
  NewEvents,
  PlateCorrection,
} from '@mining-permits/contract/schemas/events';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../db/store';
import type { Api } from '../../http/api';
import { digestOf, partsOf } from '../../http/multipart';
import { languageOf, ticketOf } from '../../http/requests';
import { Refusal } from '../../refusal';
import type { GateGuard } from '../gates/guard';
import { correctPlate, dismissPhoto } from './correction';
import type { Intake, Sender } from './intake';
import type { LeaseMap } from './leaseMap';
import { getEvent, needingPlates, vehicleHistory } from './queries';

/** A whole day's backlog, sent one event at a time, fits in a minute. */
const GATE_REQUESTS_PER_MINUTE = 300_000;

function parseEvent(json = '{}'): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal('bad_json', { field: 'event' });
  }
}

export function gateEventRoutes(
  api: Api,
  guard: GateGuard,
  intake: Intake
): void {
  const config = {
    access: guard,
    rateLimit: { max: GATE_REQUESTS_PER_MINUTE },
  };
  const senderOf = (
    request: FastifyRequest,
    ticket = ticketOf(request)
  ): Sender => ({
    gate: guard.gateOf(request),
    language: languageOf(request),
    ticket,
  });

  api.post(
    '/checkpoint-events',
    {
      config,
      schema: {
        summary:
          'Report a vehicle, as JSON or as multipart with `event` and `photo`',
        body: { content: { 'application/json': { schema: NewEvent } } },
        response: { 200: CheckpointEvent },
      },
    },
    async request => {
      if (!request.isMultipart())
        return intake.one(senderOf(request), request.body ?? {});
      const parts = await partsOf(request);
      const [json, photo] = [
        parts.get('event')?.toString(),
        parts.get('photo'),
      ];
      const [event, digest] = [parseEvent(json), photo && digestOf(photo)];
      const ticket = ticketOf(request, `${json} ${digest}`, { event, digest });
      return intake.one(senderOf(request, ticket), event, photo);
    }
  );

  api.post(
    '/checkpoint-events/batch',
    {
      config,
      schema: {
        summary: 'Report many vehicles',
        body: NewEvents,
        response: { 200: BatchOutcome },
      },
    },
    async request => ({
      items: await intake.many(senderOf(request), request.body.events),
    })
  );
}

export function officerEventRoutes(
  api: Api,
  leases: (db: Db) => Promise<LeaseMap>
): void {
  const config = { access: OFFICERS };
  const onEvent = { params: IdParams, response: { 200: CheckpointEvent } };
  const response = { 200: PageOf(CheckpointEvent) };

  api.get(
    '/checkpoint-events',
    {
      config,
      schema: {
        summary: "A vehicle's sightings",
        querystring: EventQuery,
        response,
      },
    },
    request => vehicleHistory(request.context(), request.query)
  );

  api.get(
    '/checkpoint-events/needs-plate',
    {
      config,
      schema: {
        summary: 'Photos that wait for an officer to type the plate',
        querystring: NeedsPlateQuery,
        response,
      },
    },
    request => needingPlates(request.context(), request.query)
  );

  api.get(
    '/checkpoint-events/:id',
    { config, schema: { summary: 'Open an event', ...onEvent } },
    request => getEvent(request.context(), request.params.id)
  );

  api.post(
    '/checkpoint-events/:id/plate',
    {
      config,
      schema: {
        summary: "Give or correct an event's plate, and judge it again",
        body: PlateCorrection,
        ...onEvent,
      },
    },
    request => {
      const { vehicleRegNo } = request.body;
      return request.write(
        'audit.event_plate_set',
        async context =>
          correctPlate(
            context,
            await leases(context.db),
            request.params.id,
            vehicleRegNo
          ),
        { note: vehicleRegNo }
      );
    }
  );

  api.post(
    '/checkpoint-events/:id/dismiss',
    {
      config,
      schema: { summary: 'Dismiss a photo that shows no plate', ...onEvent },
    },
    request =>
      request.write('audit.event_dismissed', context =>
        dismissPhoto(context, request.params.id)
      )
  );
}
