import {
  Done,
  IdParams,
  PageOf,
} from '@mining-permits/contract/schemas/common';
import {
  Job,
  JobQuery,
  OrderDetail,
} from '@mining-permits/contract/schemas/market';
import type { Api } from '../http/api';
import { releaseJob, takeJob } from './acts';
import { listJobs } from './jobs';
import { orderDetail } from './queries';

export function jobRoutes(api: Api): void {
  api.get(
    '/jobs',
    {
      config: { access: ['transporter'] },
      schema: {
        summary: 'List open delivery jobs, nearest first',
        querystring: JobQuery,
        response: { 200: PageOf(Job) },
      },
    },
    request => listJobs(request.context(), request.query)
  );

  api.post(
    '/jobs/:id/accept',
    {
      config: { access: ['transporter'] },
      schema: {
        summary: 'Take a job',
        params: IdParams,
        response: { 200: OrderDetail },
      },
    },
    request =>
      request.write('audit.job_taken', async context => {
        await takeJob(context, request.params.id);
        return orderDetail(context, request.params.id);
      })
  );

  api.post(
    '/jobs/:id/release',
    {
      config: { access: ['transporter'] },
      schema: {
        summary: 'Give a job back, before any dispatch',
        params: IdParams,
        response: { 200: Done },
      },
    },
    request =>
      request.write('audit.job_released', async context => {
        await releaseJob(context, request.params.id);
        return {};
      })
  );
}
