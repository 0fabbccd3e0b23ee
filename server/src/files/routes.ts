import { IdParams } from '@mining-permits/contract/schemas/common';
import { Upload } from '@mining-permits/contract/schemas/files';
import { newId } from '../db/columns';
import { files } from '../db/tables/files';
import type { Area } from '../http/api';
import { digestOf, uploadedFile } from '../http/multipart';
import { Refusal } from '../refusal';
import { documentOf } from './contentType';
import { diskShelf } from './disk';
import { checkUploadQuota, fileUrlOf, visibleFileType } from './records';

export const filesArea: Area = {
  routes(api, { settings }) {
    const shelf = diskShelf(settings.dataDir);

    api.post(
      '/files',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Upload a photo or PDF, as the multipart part `file`',
          consumes: ['multipart/form-data'],
          response: { 200: Upload },
        },
      },
      async request => {
        const sent = await uploadedFile(request);
        await checkUploadQuota(request.context());
        const { contentType, bytes } = await documentOf(sent);
        const id = newId();
        await shelf.save(id, bytes);
        const upload = await request
          .write(
            'audit.file_uploaded',
            async ({ db, actor, now }) => {
              await db.insert(files).values({
                id,
                contentType,
                uploaderId: actor.id,
                createdAt: now,
              });
              return { fileUrl: fileUrlOf(id), contentType };
            },
            { subjectId: id, digest: digestOf(sent) }
          )
          .catch(async (error: unknown) => {
            // After any other failure the record may have been committed.
            if (error instanceof Refusal) await shelf.remove(id);
            throw error;
          });
        // A retry was answered with the first try's file.
        if (upload.fileUrl !== fileUrlOf(id)) await shelf.remove(id);
        return upload;
      }
    );

    api.get(
      '/files/:id',
      {
        config: { access: 'user' },
        schema: { summary: 'Download a file', params: IdParams },
      },
      async (request, reply) => {
        const contentType = await visibleFileType(
          request.context(),
          request.params.id
        );
        const bytes = await shelf.read(request.params.id);
        return reply
          .type(contentType)
          .header('content-disposition', 'attachment')
          .send(bytes);
      }
    );
  },
};
