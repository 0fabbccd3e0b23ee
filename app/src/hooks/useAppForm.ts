import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, messageOf } from '../api/errors';
import { drafts } from '../services/drafts';

interface AppFormOptions<Values> {
  /** Every field, as typed text (`''`), a flag or a picked value (`null`). */
  defaults: Values;
  /** A name under which the device keeps what is typed, passwords aside. */
  draft?: string;
  /** Where the server's name for a field differs: `{qtyTonnes: 'qty'}`. */
  serverFields?: Record<string, Path<Values>>;
}

/** What a form's frame needs, whatever its fields. */
export interface FormStatus {
  busy: boolean;
  /** Some field shows an error, perhaps out of view. */
  invalid: boolean;
  /** Why the last attempt failed, if no field is to blame. */
  failure: string | undefined;
  restored: boolean;
  startOver: () => void;
}

export interface AppForm<Values extends FieldValues>
  extends UseFormReturn<Values>, FormStatus {
  /** Checks the fields, runs `send`, and drops the draft if that succeeds. */
  submit: (send: (values: Values) => unknown) => () => void;
}

export function useAppForm<Values extends FieldValues>({
  defaults,
  draft,
  serverFields,
}: AppFormOptions<Values>): AppForm<Values> {
  const [kept, setKept] = useState(() =>
    draft ? drafts.read<Values>(draft) : undefined
  );
  const [failure, setFailure] = useState<string>();
  const form = useForm<Values>({
    defaultValues: { ...defaults, ...kept } as DefaultValues<Values>,
  });
  const { subscribe, control } = form;

  useEffect(() => {
    let before = JSON.stringify(form.getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        const now = JSON.stringify(values);
        if (now === before) return;
        before = now;
        setFailure(undefined);
        // A reset names no field, and is not the user's typing.
        if (draft && name) drafts.save(draft, values);
      },
    });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `form` is stable
  }, [subscribe, draft]);

  const dropDraft = (): void => {
    if (draft) drafts.discard(draft);
    setKept(undefined);
  };

  /** The mounted field that a dotted path such as `destPoint.lat` lies in. */
  const fieldAt = (path: string): Path<Values> | undefined => {
    if (!path) return undefined;
    const name = serverFields?.[path] ?? (path as Path<Values>);
    return control._names.mount.has(name)
      ? name
      : fieldAt(path.split('.').slice(0, -1).join('.'));
  };

  const explain = (error: unknown): void => {
    const message = messageOf(error);
    const field = error instanceof ApiError && fieldAt(error.field ?? '');
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else setFailure(message);
  };

  const busy = form.formState.isSubmitting;
  return {
    ...form,
    busy,
    invalid: Object.keys(form.formState.errors).length > 0,
    failure,
    restored: kept !== undefined,
    startOver: () => {
      form.reset(defaults);
      dropDraft();
    },
    submit: send => () => {
      if (busy) return;
      setFailure(undefined);
      void form.handleSubmit(async values => {
        try {
          await send(values);
          dropDraft();
        } catch (error) {
          explain(error);
        }
      })();
    },
  };
}
