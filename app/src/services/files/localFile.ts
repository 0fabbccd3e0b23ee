/** A file on this device: a `file:` address on a phone, `blob:` on the web. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
