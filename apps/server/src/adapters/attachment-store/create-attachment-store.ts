import {
  DeleteObjectCommand,
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND_MS } from '@wellness/domain';
import Joi from 'joi';
import { httpsUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import type { AttachmentKey, AttachmentStore } from '../../ports/attachment-store.ts';

interface Variables {
  S3_ENDPOINT: string;
  S3_REGION: string;
  S3_BUCKET: string;
  S3_ACCESS_KEY_ID: string;
  S3_SECRET_ACCESS_KEY: string;
}

export function createAttachmentStore(environment: Environment): AttachmentStore {
  const variables = readVariables<Variables>(environment, {
    S3_ENDPOINT: httpsUrlSchema,
    S3_REGION: Joi.string(),
    S3_BUCKET: Joi.string(),
    S3_ACCESS_KEY_ID: Joi.string(),
    S3_SECRET_ACCESS_KEY: Joi.string(),
  });
  const bucket = { Bucket: variables.S3_BUCKET };
  const client = new S3Client({
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // The SDK has no timeout by default.
    requestHandler: { connectionTimeout: 5 * SECOND_MS, socketTimeout: 20 * SECOND_MS },
  });

  const locateObject = ({ userId, attachmentId }: AttachmentKey) => ({ ...bucket, Key: `${userId}/${attachmentId}` });

  return {
    async putObject(key, bytes) {
      await client.send(new PutObjectCommand({ ...locateObject(key), Body: bytes }));
    },

    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand(locateObject(key)));
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand(locateObject(key)));
    },

    async deleteUserObjects(userId) {
      // A page has at most 1,000 keys, which is also the limit of DeleteObjects.
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { ...bucket, Prefix: `${userId}/` })) {
        if (Contents.length === 0) continue;
        const Objects = Contents.map(({ Key }) => ({ Key }));
        // DeleteObjects reports failures per key, in a response with status 200.
        const { Errors = [] } = await client.send(new DeleteObjectsCommand({ ...bucket, Delete: { Objects } }));
        if (Errors.length > 0) throw new Error(`Failed to delete ${Errors.length} objects of userId=${userId}`);
      }
    },
  };
}
