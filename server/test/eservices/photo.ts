import { formOf, photo } from '../harness/forms';

/** Uploads a photo as that person, and gives its fileUrl. */
export const uploadPhoto = async person =>
  (await person.post('/files', formOf({ file: await photo() }))).fileUrl;

export const canOpen = async (person, fileUrl) =>
  (await person.try.get(fileUrl.replace('/api', ''))).status === 200;
