import type { AuditAction } from '@mining-permits/contract/phrases/catalogue';
import { ROLES } from '@mining-permits/contract/roles';
import {
  Done,
  IdParams,
  Reason,
} from '@mining-permits/contract/schemas/common';
import {
  Delivery,
  PermitDetail,
} from '@mining-permits/contract/schemas/permits';
import type { Static, TObject } from 'typebox';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { cancelPermit, receivePermit, unloadPermit } from './endings';
import { permitDetail } from './queries';

/** Who may do each depends on the permit, not the role: see powers.ts. */
export function endingRoutes(api: Api): void {
  function ending<Body extends TObject>(
    name: string,
    summary: string,
    action: AuditAction,
    body: Body,
    act: (context: Context, id: string, body: Static<Body>) => Promise<unknown>
  ): void {
    api.post(
      `/permits/:id/${name}`,
      {
        config: { access: ROLES },
        schema: {
          summary,
          params: IdParams,
          body: body as TObject,
          response: { 200: PermitDetail },
        },
      },
      request =>
        request.write(action, async context => {
          await act(context, request.params.id, request.body as Static<Body>);
          return permitDetail(context, request.params.id);
        })
    );
  }

  ending(
    'cancel',
    'Cancel a permit that has not been scanned',
    'audit.permit_cancelled',
    Done,
    (context, id) => cancelPermit(context, id)
  );
  ending(
    'void',
    'Void an undelivered permit',
    'audit.permit_voided',
    Reason,
    (context, id, { reason }) => cancelPermit(context, id, reason)
  );
  ending(
    'deliver',
    'Confirm that the load arrived',
    'audit.permit_delivered',
    Delivery,
    (context, id, { qtyTonnes }) => receivePermit(context, id, qtyTonnes)
  );
  ending(
    'unload',
    'Mark the trip unloaded, which frees the vehicle',
    'audit.permit_unloaded',
    Done,
    unloadPermit
  );
}
