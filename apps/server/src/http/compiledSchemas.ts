import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A response that is already JSON text. It is sent without a check against its schema. */
export class SerializedJson {
  constructor(readonly jsonText: string) {}
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiles `schema` on its first use, so that an unused one costs neither start time nor memory. */
export function getCompiledSchema<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}

/** Parses requests and responses with their zod schemas. */
export function registerSchemaCompilers(server: FastifyInstance): void {
  server.setValidatorCompiler<z.ZodType>(
    (route) => (data) =>
      validatorCompiler({ ...route, schema: getCompiledSchema(route.schema) })(data),
  );
  server.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        data instanceof SerializedJson
          ? data.jsonText
          : JSON.stringify(getCompiledSchema(schema).parse(data)),
  );
}
