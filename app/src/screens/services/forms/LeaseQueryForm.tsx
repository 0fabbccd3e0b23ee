import type { ReactElement } from 'react';
import { TextField } from '../../../components';
import { PlaceField } from '../../../components/form/PlaceField';
import type { Place } from '../../../services/towns/places';
import { ApplicationForm } from './ApplicationForm';

export const LeaseQueryForm = (): ReactElement => (
  <ApplicationForm
    serviceType="lease_area_query"
    defaults={{ location: null as Place | null, leaseNo: '', question: '' }}
    read={typed => ({
      location: typed.location!.point,
      leaseNo: typed.leaseNo.trim() || undefined,
      question: typed.question.trim(),
    })}
  >
    {field => (
      <>
        <PlaceField {...field('location')} />
        <TextField {...field('leaseNo')} optional />
        <TextField {...field('question')} multiline />
      </>
    )}
  </ApplicationForm>
);
