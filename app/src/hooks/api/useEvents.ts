import { eventsApi } from '../../api/endpoints/events';
import { ALERTS } from './useAlerts';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

const EVENTS = ['events'];
const HISTORY_PAGE = 10;
const invalidates = [EVENTS, ALERTS];

export const useVehicleHistory = (vehicle: string) =>
  usePagedList({
    queryKey: [...EVENTS, 'vehicle', vehicle],
    fetchPage: cursor =>
      eventsApi.ofVehicle({ vehicle, limit: HISTORY_PAGE, cursor }),
  });

/** Each row fetches a photo, so pages are short. */
const PHOTO_PAGE = 5;

export const useEventsNeedingPlate = (district?: string) =>
  usePagedList({
    queryKey: [...EVENTS, 'needs-plate', district],
    fetchPage: cursor =>
      eventsApi.needingPlate({ district, limit: PHOTO_PAGE, cursor }),
  });

export const usePlateCorrection = () =>
  useWrite({ send: eventsApi.setPlate, invalidates });

export const useEventDismissal = () =>
  useWrite({ send: eventsApi.dismiss, invalidates });

export const useDemoEvent = () =>
  useWrite({ send: eventsApi.sendInDemo, invalidates });
