import type { Page } from '@mining-permits/contract/schemas/common';
import type { DemoEvent } from '@mining-permits/contract/schemas/demo';
import type {
  CheckpointEvent,
  EventQuery,
  NeedsPlateQuery,
  PlateCorrection,
} from '@mining-permits/contract/schemas/events';
import { api } from '../client';

const EVENTS = '/checkpoint-events';
const at = (id: string): string => `${EVENTS}/${encodeURIComponent(id)}`;

export const eventsApi = {
  ofVehicle: (query: EventQuery) =>
    api.get<Page<CheckpointEvent>>(EVENTS, query),
  needingPlate: (query: NeedsPlateQuery) =>
    api.get<Page<CheckpointEvent>>(`${EVENTS}/needs-plate`, query),
  setPlate: ({ id, ...body }: PlateCorrection & { id: string }, key: string) =>
    api.post<CheckpointEvent>(`${at(id)}/plate`, body, key),
  dismiss: (id: string, key: string) =>
    api.post<CheckpointEvent>(`${at(id)}/dismiss`, {}, key),
  sendInDemo: (body: DemoEvent, key: string) =>
    api.post<CheckpointEvent>('/demo/gate-events', body, key),
};
