import { getRandomValues } from 'expo-crypto';
import { userStorage } from './userStorage';

/** A write that may have reached the server, and the key that it carried. */
export interface Submission {
  input: string;
  key: string;
}

const SECRET = /password/i;

export const drafts = {
  read: <Values>(name: string): Partial<Values> | undefined =>
    userStorage.read(`draft/${name}`),

  save(name: string, values: object): void {
    const kept = Object.entries(values).filter(([key]) => !SECRET.test(key));
    userStorage.write(`draft/${name}`, Object.fromEntries(kept));
  },

  discard(name: string): void {
    userStorage.remove(`draft/${name}`);
    userStorage.remove(`submission/${name}`);
  },

  submission: (name: string): Submission | undefined =>
    userStorage.read(`submission/${name}`),

  keepSubmission(name: string, submission: Submission | undefined): void {
    if (submission) userStorage.write(`submission/${name}`, submission);
    else userStorage.remove(`submission/${name}`);
  },
};

/** The unanswered submission again if the input is the same, else a new one. */
export function submissionOf(input: unknown, last?: Submission): Submission {
  const text = JSON.stringify(input ?? null);
  return last?.input === text
    ? last
    : { input: text, key: getRandomValues(new Uint32Array(4)).join('-') };
}
