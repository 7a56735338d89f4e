import { z } from 'zod';
import { LIMITS } from '../../../common/limits';
import { MODES } from '../../../common/records/enums';
import type { FieldRule } from '../../../common/records/fieldRules';
import type { Extraction } from './extraction';
import { IMPORT_RULES } from './fields';

export const importRequestSchema = z.object({
  mode: z.enum(MODES),
  text: z
    .string()
    .max(LIMITS.importTextLength, `must have at most ${LIMITS.importTextLength} characters`),
});

function createValueSchema(rule: FieldRule): z.ZodType {
  if (rule.kind === 'enum') return z.enum(rule.values);
  if (rule.kind === 'boolean') return z.boolean();
  return rule.kind === 'text' ? z.string() : z.number();
}

const valueSchemas = Object.entries(IMPORT_RULES).map(([key, rule]) => [
  key,
  createValueSchema(rule),
]);

export const extractionSchema: z.ZodType<Extraction> = z
  .object({
    fields: z.object(Object.fromEntries(valueSchemas)).partial().meta({
      id: 'ExtractedFields',
      description: 'The fields that the text states. Money is in CNY, and rent is per month.',
    }),
    spans: z.record(z.string(), z.array(z.int()).length(2)).meta({
      description: 'For each key of `fields`, `[start, end]` in `text`, in UTF-16 code units.',
    }),
  })
  .meta({ id: 'Extraction' });
