import Type, { type Static } from 'typebox';

export const FileUrl = Type.String({
  pattern: '^/api/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
  description: 'As POST /files gave it. Fetch it with the bearer token.',
});

export const Upload = Type.Object({
  fileUrl: FileUrl,
  contentType: Type.String(),
});
export type Upload = Static<typeof Upload>;
