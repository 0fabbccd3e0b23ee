import {
  type QueryKey,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { isRefusal, messageOf } from '../../api/errors';
import { drafts, type Submission, submissionOf } from '../../services/drafts';
import { haptics } from '../../services/haptics';
import { showToast } from '../../services/toast';

interface WriteOptions<Input, Answer> {
  send: (input: Input, idempotencyKey: string) => Promise<Answer>;
  /** Key prefixes of the queries that it changes. Home's counts always are. */
  invalidates?: QueryKey[];
  /** The form's draft name: the key then survives a restart, with the draft. */
  draft?: string;
  onSuccess?: (answer: Answer, input: Input) => unknown;
}

export interface Write<Input, Answer> {
  /** For a button: a failure is shown as a toast. */
  mutate: (input: Input, then?: (answer: Answer) => void) => void;
  /** For a form or a dialog, which shows the failure that this throws. */
  mutateAsync: (input: Input) => Promise<Answer>;
  isPending: boolean;
  variables: Input | undefined;
}

export const HOME_KEY = ['home'];

/** A write that a double tap, a lost answer or a retry cannot make twice. */
export function useWrite<Input = void, Answer = unknown>({
  send,
  invalidates = [],
  draft,
  onSuccess,
}: WriteOptions<Input, Answer>): Write<Input, Answer> {
  const client = useQueryClient();
  const held = useRef<Submission>(undefined);
  const hold = (submission?: Submission): void => {
    held.current = submission;
    if (draft) drafts.keepSubmission(draft, submission);
  };

  const { mutate, mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: Input) => {
      const last = draft ? drafts.submission(draft) : held.current;
      const submission = submissionOf(input, last);
      hold(submission);
      return send(input, submission.key);
    },
    onSuccess: (answer, input) => {
      hold();
      haptics.success();
      return onSuccess?.(answer, input);
    },
    onError: haptics.error,
    onSettled: (_, error) => {
      // A refusal often means that someone else changed the record first.
      if (error && !isRefusal(error)) return;
      for (const queryKey of [...invalidates, HOME_KEY]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  });

  return {
    isPending,
    variables,
    mutateAsync,
    mutate: (input, then) =>
      mutate(input, {
        onSuccess: answer => then?.(answer),
        onError: error => showToast(messageOf(error), 'danger'),
      }),
  };
}
