import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Checkpoint,
  CheckpointQuery,
  KeyedCheckpoint,
  NewCheckpoint,
} from '@mining-permits/contract/schemas/gates';
import { api } from '../client';

const at = (id: string): string => `/checkpoints/${encodeURIComponent(id)}`;

export const gatesApi = {
  list: (query: CheckpointQuery) =>
    api.get<Page<Checkpoint>>('/checkpoints', query),
  one: (id: string) => api.get<Checkpoint>(at(id)),
  add: (body: NewCheckpoint, key: string) =>
    api.post<KeyedCheckpoint>('/checkpoints', body, key),
  rotateKey: (id: string, key: string) =>
    api.post<KeyedCheckpoint>(`${at(id)}/rotate-key`, {}, key),
  retire: (id: string, key: string) =>
    api.post<Checkpoint>(`${at(id)}/retire`, {}, key),
};
