import { DIRECTORATE } from '@mining-permits/contract/roles';
import {
  IdParams,
  ListQuery,
  PageOf,
  Reason,
} from '@mining-permits/contract/schemas/common';
import {
  BoundaryReading,
  Lease,
  LeaseChange,
  NewLease,
  NewStockyard,
  Overlap,
  SiteQuery,
  SiteRequest,
  Stockyard,
  StockyardChange,
} from '@mining-permits/contract/schemas/sites';
import type { Api, Area } from '../http/api';
import { uploadedFile } from '../http/multipart';
import {
  addLease,
  addStockyard,
  changeLease,
  changeStockyard,
} from './propose';
import {
  getLease,
  getStockyard,
  listLeases,
  listStockyards,
  overlapsOf,
} from './queries';
import {
  countRequests,
  decideRequest,
  listRequests,
  siteRequest,
} from './review';

const anyUser = { access: 'user' } as const;
const directorate = { access: DIRECTORATE };

function leaseRoutes(api: Api): void {
  const lessees = { access: ['lessee'] } as const;
  const response = { 200: Lease };

  api.get(
    '/leases',
    {
      config: anyUser,
      schema: {
        summary: 'List leases',
        querystring: SiteQuery,
        response: { 200: PageOf(Lease) },
      },
    },
    request => listLeases(request.context(), request.query)
  );

  api.get(
    '/leases/:id',
    {
      config: anyUser,
      schema: { summary: 'Open a lease', params: IdParams, response },
    },
    request => getLease(request.context(), request.params.id)
  );

  api.get(
    '/leases/:id/overlaps',
    {
      config: directorate,
      schema: {
        summary: 'Other leases on the ground that this one asks for',
        params: IdParams,
        response: { 200: PageOf(Overlap) },
      },
    },
    request => overlapsOf(request.context(), request.params.id)
  );

  api.post(
    '/leases',
    {
      config: lessees,
      schema: {
        summary: 'Add a lease, to be approved',
        body: NewLease,
        response,
      },
    },
    request =>
      request.write('audit.site_added', context =>
        addLease(context, request.body)
      )
  );

  api.post(
    '/leases/:id',
    {
      config: lessees,
      schema: {
        summary: "Ask to change a lease's terms",
        params: IdParams,
        body: LeaseChange,
        response,
      },
    },
    request =>
      request.write('audit.site_changed', context =>
        changeLease(context, request.params.id, request.body)
      )
  );

  api.post(
    '/leases/boundary',
    {
      config: { ...anyUser, rateLimit: { max: 600 } },
      schema: {
        summary:
          'Read KML, KMZ, GeoJSON or pillars from the multipart part `file`',
        consumes: ['multipart/form-data'],
        response: { 200: BoundaryReading },
      },
    },
    async request => {
      // Loaded on first use: its parsers are large, and seldom needed.
      const { readBoundary } = await import('./boundary/read');
      return readBoundary(await uploadedFile(request));
    }
  );
}

function stockyardRoutes(api: Api): void {
  const stockists = { access: ['stockist'] } as const;
  const response = { 200: Stockyard };

  api.get(
    '/stockyards',
    {
      config: anyUser,
      schema: {
        summary: 'List stockyards',
        querystring: SiteQuery,
        response: { 200: PageOf(Stockyard) },
      },
    },
    request => listStockyards(request.context(), request.query)
  );

  api.get(
    '/stockyards/:id',
    {
      config: anyUser,
      schema: { summary: 'Open a stockyard', params: IdParams, response },
    },
    request => getStockyard(request.context(), request.params.id)
  );

  api.post(
    '/stockyards',
    {
      config: stockists,
      schema: {
        summary: 'Add a stockyard, to be approved',
        body: NewStockyard,
        response,
      },
    },
    request =>
      request.write('audit.site_added', context =>
        addStockyard(context, request.body)
      )
  );

  api.post(
    '/stockyards/:id',
    {
      config: stockists,
      schema: {
        summary: "Ask to change a stockyard's terms",
        params: IdParams,
        body: StockyardChange,
        response,
      },
    },
    request =>
      request.write('audit.site_changed', context =>
        changeStockyard(context, request.params.id, request.body)
      )
  );
}

function reviewRoutes(api: Api): void {
  const onRequest = { params: IdParams, response: { 200: SiteRequest } };

  api.get(
    '/site-requests',
    {
      config: directorate,
      schema: {
        summary: 'List new sites and changed terms that wait for approval',
        querystring: ListQuery({}),
        response: { 200: PageOf(SiteRequest) },
      },
    },
    request => listRequests(request.context(), request.query)
  );

  api.post(
    '/site-requests/:id/approve',
    {
      config: directorate,
      schema: { summary: 'Put the terms in force', ...onRequest },
    },
    async request => {
      const asked = await siteRequest(request.context(), request.params.id);
      return request.write(
        'audit.site_approved',
        context => decideRequest(context, asked),
        { subjectId: asked.siteId }
      );
    }
  );

  api.post(
    '/site-requests/:id/reject',
    {
      config: directorate,
      schema: { summary: 'Turn the terms down', body: Reason, ...onRequest },
    },
    async request => {
      const asked = await siteRequest(request.context(), request.params.id);
      return request.write(
        'audit.site_rejected',
        context => decideRequest(context, asked, request.body.reason),
        { subjectId: asked.siteId }
      );
    }
  );
}

export const sitesArea: Area = {
  counts: countRequests,
  routes(api) {
    leaseRoutes(api);
    stockyardRoutes(api);
    reviewRoutes(api);
  },
};
