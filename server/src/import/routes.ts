import { defineRoute } from '../http/route';
import { createExtraction } from './extraction';
import { extractListing } from './extractListing';
import { fillBlankFields } from './model/fillBlankFields';
import { extractionSchema, importRequestSchema } from './schemas';

export const importRoutes = [
  defineRoute({
    operationId: 'importText',
    summary: 'Extract the fields of a listing from its text, which is not stored',
    method: 'post',
    path: '/import',
    access: 'pro',
    rateLimit: 'import',
    body: importRequestSchema,
    response: extractionSchema,
    async handle({ context: { config, logger }, body }) {
      const findings = extractListing(body.mode, body.text);
      return createExtraction(
        config.languageModel
          ? await fillBlankFields(body, findings, config.languageModel, logger)
          : findings,
      );
    },
  }),
];
