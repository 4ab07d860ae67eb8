import { z } from 'zod';
import { readRecipeDataFile } from '../recipeDefinitions';
import { PIECE_FORMS, type FormName } from './pieceForms';
import { TEXTURES } from './surfaces';

const colorSchema = z
  .string()
  .regex(/^[0-9a-f]{6}$/)
  .transform((digits) => `#${digits}`);
const wordsSchema = z.string().transform((text): unknown => text.split(' '));
const textureNameSchema = z.enum(Object.keys(TEXTURES) as (keyof typeof TEXTURES)[]);

const surfaceSchema = wordsSchema
  .pipe(z.tuple([textureNameSchema, colorSchema], colorSchema))
  .transform(([textureName, ...colors]) => ({ texture: TEXTURES[textureName], colors }));

const pieceSchema = wordsSchema
  .pipe(
    z.tuple(
      [z.enum(Object.keys(PIECE_FORMS) as FormName[]), z.coerce.number().positive(), colorSchema],
      colorSchema,
    ),
  )
  .transform(([form, radius, ...colors]) => ({ form, radius, colors }));

export const coverFoods = readRecipeDataFile(
  'coverFoods.yaml',
  z.object({
    surfaces: z.record(z.string(), surfaceSchema),
    pieces: z.record(z.string(), pieceSchema),
    garnishes: z.record(z.string(), pieceSchema),
  }),
);
