import { writeFile } from 'node:fs/promises';
import { features } from '../src/features';
import { createOpenApiDocument } from '../src/openapi/document';

const OUTPUT_URL = new URL('../../docs/openapi.json', import.meta.url);

await writeFile(OUTPUT_URL, JSON.stringify(createOpenApiDocument(features)));
