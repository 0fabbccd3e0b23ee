import { OFFICERS } from '@mining-permits/contract/roles';
import { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import {
  Alert,
  AlertCounts,
  AlertFilters,
  AlertGroup,
  AlertQuery,
  BulkOutcome,
  BulkResolution,
  Note,
  OptionalNote,
} from '@mining-permits/contract/schemas/alerts';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import type { Api } from '../../http/api';
import { blockVehicle, moveAlert, resolveMany } from './actions';
import { alertDetail } from './detail';
import { countAlerts } from './counts';
import { groupAlerts, listAlerts } from './lists';

const config = { access: OFFICERS };
const onAlert = { params: IdParams, response: { 200: Alert } };

const MOVE_ROUTES = [
  ['acknowledge', 'Take an alert in hand', OptionalNote],
  ['escalate', 'Pass an alert to the directorate', OptionalNote],
  ['resolve', 'Close an alert with a note', Note],
] as const;

export function alertRoutes(api: Api): void {
  api.get(
    '/alerts',
    {
      config,
      schema: {
        summary: 'List alerts: high first, then unhinted, then newest',
        querystring: AlertQuery,
        response: { 200: PageOf(Alert) },
      },
    },
    request => listAlerts(request.context(), request.query)
  );

  api.get(
    '/alerts/by-plate',
    {
      config,
      schema: {
        summary: 'Group alerts by plate',
        querystring: AlertQuery,
        response: { 200: PageOf(AlertGroup) },
      },
    },
    request => groupAlerts(request.context(), request.query)
  );

  api.get(
    '/alerts/counts',
    {
      config,
      schema: {
        summary: 'Count alerts for each filter',
        querystring: AlertFilters,
        response: { 200: AlertCounts },
      },
    },
    request => countAlerts(request.context(), request.query)
  );

  api.get(
    '/alerts/:id',
    {
      config,
      schema: {
        summary: 'Open an alert',
        params: IdParams,
        response: { 200: AlertDetail },
      },
    },
    request => alertDetail(request.context(), request.params.id)
  );

  for (const [move, summary, body] of MOVE_ROUTES) {
    api.post(
      `/alerts/:id/${move}`,
      { config, schema: { summary, body, ...onAlert } },
      request =>
        request.write(`audit.alert_${move}`, context =>
          moveAlert(context, move, request.params.id, request.body.note)
        )
    );
  }

  api.post(
    '/alerts/resolve',
    {
      config,
      schema: {
        summary: 'Close many alerts with one note',
        body: BulkResolution,
        response: { 200: BulkOutcome },
      },
    },
    request =>
      request.write('audit.alerts_resolved', context =>
        resolveMany(context, request.body.ids, request.body.note)
      )
  );

  api.post(
    '/alerts/:id/block-vehicle',
    {
      config,
      schema: { summary: "Block an alert's vehicle", body: Note, ...onAlert },
    },
    request =>
      request.write('audit.alert_vehicle_blocked', context =>
        blockVehicle(context, request.params.id, request.body.note)
      )
  );
}
