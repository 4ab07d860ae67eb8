/** A record refers to files in its fields named `…MediaId` or `…MediaIds`. */
export const MEDIA_FIELD_PATTERN = /(^m|M)ediaIds?$/;

/** Returns a copy with each media id, at any depth, converted; null removes the id. */
export function mapMediaIds<Value>(
  value: Value,
  convertId: (id: string, field: string) => string | null,
): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item: unknown) => mapMediaIds(item, convertId)) as Value;
  const copy = { ...value } as Record<string, unknown>;
  for (const [field, item] of Object.entries(copy)) {
    if (typeof item === 'number') continue;
    if (!MEDIA_FIELD_PATTERN.test(field)) copy[field] = mapMediaIds(item, convertId);
    else if (typeof item === 'string') copy[field] = convertId(item, field);
    else if (Array.isArray(item))
      copy[field] = item.flatMap((id: string) => convertId(id, field) ?? []);
  }
  return copy as Value;
}

/** Lists the media ids in `values`, except those in fields named `video…`. */
export function listPhotoIds(values: object): string[] {
  const ids: string[] = [];
  mapMediaIds(values, (id, field) => {
    if (!field.startsWith('video')) ids.push(id);
    return id;
  });
  return ids;
}
