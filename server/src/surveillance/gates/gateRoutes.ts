import { OFFICERS } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  Checkpoint,
  CheckpointQuery,
  KeyedCheckpoint,
  NewCheckpoint,
} from '@mining-permits/contract/schemas/gates';
import type { Api } from '../../http/api';
import {
  addGate,
  listGates,
  presentGate,
  retireGate,
  rotateKey,
  visibleGate,
} from './gates';

const config = { access: OFFICERS };

export function gateRoutes(api: Api): void {
  api.get(
    '/checkpoints',
    {
      config,
      schema: {
        summary: 'List gates',
        querystring: CheckpointQuery,
        response: { 200: PageOf(Checkpoint) },
      },
    },
    request => listGates(request.context(), request.query)
  );

  api.get(
    '/checkpoints/:id',
    {
      config,
      schema: {
        summary: 'Open a gate',
        params: IdParams,
        response: { 200: Checkpoint },
      },
    },
    async request => {
      const context = request.context();
      return presentGate(
        await visibleGate(context, request.params.id),
        context.now
      );
    }
  );

  api.post(
    '/checkpoints',
    {
      config,
      schema: {
        summary: 'Add a gate, and see its key once',
        body: NewCheckpoint,
        response: { 200: KeyedCheckpoint },
      },
    },
    request =>
      request.write('audit.gate_added', context =>
        addGate(context, request.body)
      )
  );

  api.post(
    '/checkpoints/:id/rotate-key',
    {
      config,
      schema: {
        summary: "Replace a gate's key",
        params: IdParams,
        response: { 200: KeyedCheckpoint },
      },
    },
    request =>
      request.write('audit.gate_key_rotated', context =>
        rotateKey(context, request.params.id)
      )
  );

  api.post(
    '/checkpoints/:id/retire',
    {
      config,
      schema: {
        summary: 'Take a gate out of service',
        params: IdParams,
        response: { 200: Checkpoint },
      },
    },
    request =>
      request.write('audit.gate_retired', context =>
        retireGate(context, request.params.id)
      )
  );
}
