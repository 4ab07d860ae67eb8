import { z } from 'zod';

/** Fills the missing defaults of a stored value in place and returns the value. */
export type DefaultsApplier = (value: unknown) => unknown;

function compileObjectDefaults(schema: z.ZodObject): DefaultsApplier | null {
  const appliers = Object.entries<z.core.$ZodType>(schema.shape).flatMap(([key, keySchema]) => {
    const applyDefaults = compileDefaults(keySchema);
    return applyDefaults ? { key, applyDefaults } : [];
  });
  if (appliers.length === 0) return null;
  return (value) => {
    const object = value as Record<string, unknown> | null | undefined;
    if (object)
      for (const { key, applyDefaults } of appliers) object[key] = applyDefaults(object[key]);
    return object;
  };
}

function compileUnionDefaults(schema: z.ZodDiscriminatedUnion): DefaultsApplier | null {
  const { discriminator } = schema.def;
  const options = (schema.options as z.ZodObject[]).flatMap((option) => {
    const applyDefaults = compileDefaults(option);
    return applyDefaults
      ? { tagSchema: option.shape[discriminator] as z.ZodType, applyDefaults }
      : [];
  });
  if (options.length === 0) return null;
  return (value) => {
    const tag = (value as Record<string, unknown> | null | undefined)?.[discriminator];
    const option = options.find(({ tagSchema }) => tagSchema.safeParse(tag).success);
    return option ? option.applyDefaults(value) : value;
  };
}

/**
 * Returns null when `schema` has no default at any depth. Unlike parsing, the result keeps unknown
 * keys and values, and visits only the paths that lead to a default.
 */
export function compileDefaults(schema: z.core.$ZodType): DefaultsApplier | null {
  if (schema instanceof z.ZodDefault) {
    const applyDefaults = compileDefaults(schema.unwrap());
    return (value) =>
      value === undefined ? schema.def.defaultValue : (applyDefaults?.(value) ?? value);
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return compileDefaults(schema.unwrap());
  if (schema instanceof z.ZodArray) {
    const applyDefaults = compileDefaults(schema.element);
    return applyDefaults && ((value) => (Array.isArray(value) ? value.map(applyDefaults) : value));
  }
  if (schema instanceof z.ZodDiscriminatedUnion) return compileUnionDefaults(schema);
  return schema instanceof z.ZodObject ? compileObjectDefaults(schema) : null;
}
