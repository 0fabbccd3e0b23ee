import type { ReactElement } from 'react';
import type { FormStatus } from '../../hooks/useAppForm';
import { type Action, Button } from '../atoms/Button';
import { Notice } from '../molecules/Notice';

/** The button, under the reason that it last failed. */
export function FormFooter({
  form,
  submit,
}: {
  form: FormStatus;
  submit: Action;
}): ReactElement {
  return (
    <>
      {!!form.failure && <Notice tone="danger" message={form.failure} />}
      <Button busy={form.busy} {...submit} />
    </>
  );
}
