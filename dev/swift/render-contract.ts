import {
  watchContextSchema,
  watchMessageSchema,
  widgetSnapshotSchema,
} from '@miska/core/contract/watch';
import { languageSchema } from '@miska/core/language';
import { convertToMetric, unitSystemSchema } from '@miska/core/units/units';
import { WATER_SERVING_ML } from '@miska/core/water/water-entry';
import { InputData, JSONSchemaInput, quicktype, type RendererOptions } from 'quicktype-core';
import { z } from 'zod';

/** quicktype names a Swift type after the `title` of its schema. */
const typeNames = z
  .registry<{ title: string }>()
  .add(widgetSnapshotSchema, { title: 'WidgetSnapshot' })
  .add(unitSystemSchema, { title: 'UnitSystem' })
  .add(languageSchema, { title: 'Language' });

function serializeSchema(schema: z.ZodType): string {
  const rootSchema = z.toJSONSchema(schema, {
    target: 'draft-7',
    metadata: typeNames,
    // `format: 'uuid'` would become Swift's UUID, which encodes in upper case.
    override: ({ jsonSchema }) => delete jsonSchema.format,
  });
  return JSON.stringify(rootSchema);
}

async function renderTypes(): Promise<string> {
  const schemaInput = new JSONSchemaInput(undefined);
  const rootSchemas = { WatchContext: watchContextSchema, WatchMessage: watchMessageSchema };
  for (const [name, schema] of Object.entries(rootSchemas)) {
    await schemaInput.addSource({ name, schema: serializeSchema(schema) });
  }
  const inputData = new InputData();
  inputData.addInput(schemaInput);
  const { lines } = await quicktype({
    inputData,
    lang: 'swift',
    leadingComments: [],
    rendererOptions: {
      // quicktype-core does not export this option's enum.
      'acronym-style': 'camel' as RendererOptions<'swift'>['acronym-style'],
      initializers: false,
      protocol: 'equatable',
      sendable: true,
    },
  });
  return lines.join('\n').trim();
}

export async function renderContract(): Promise<string> {
  return `${await renderTypes()}

enum WaterConstants {
    static let mlPerFlOz = ${convertToMetric(1, 'flOz')}
    static let metricServingMl = ${WATER_SERVING_ML.metric}
    static let usServingMl = ${WATER_SERVING_ML.us}
}
`;
}
