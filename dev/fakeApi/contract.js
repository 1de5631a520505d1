import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { load as parseYaml } from 'js-yaml';

const CONTRACT_DIRECTORY = path.join(__dirname, '../../server/openapi');
const JSON_SCHEMA_POINTER = 'content/application~1json/schema';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));

function loadOperations(fileName) {
  const document = parseYaml(readFileSync(path.join(CONTRACT_DIRECTORY, fileName), 'utf8'));
  const documentUri = `contract:/${fileName}`;
  ajv.addSchema(document, documentUri);
  return Object.entries(document.paths ?? {}).flatMap(([template, pathItem]) =>
    Object.entries(pathItem).map(([method, { responses }]) => ({
      route: `${method.toUpperCase()} ${template}`,
      pattern: new RegExp(`^${method} ${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      uri: `${documentUri}#/paths/${encodeURIComponent(template.replaceAll('/', '~1'))}/${method}`,
      responses,
    })),
  );
}

const operations = readdirSync(CONTRACT_DIRECTORY).flatMap(loadOperations);

function findViolation(uri, body) {
  const validateBody = ajv.getSchema(`${uri}/${JSON_SCHEMA_POINTER}`);
  if (!validateBody || validateBody(body)) return null;
  const [{ instancePath, message, params }] = validateBody.errors;
  return `body${instancePath} ${message} ${JSON.stringify(params)}`;
}

/** Returns the operation of openapi.yaml that serves a request, with its path `params`. */
export function findOperation(method, url) {
  const operation = operations.find(({ pattern }) => pattern.test(`${method} ${url}`));
  if (!operation) throw new Error(`openapi.yaml has no operation for ${method} ${url}`);
  const successStatus = Object.keys(operation.responses).find((status) => status.startsWith('2'));
  const params = { ...operation.pattern.exec(`${method} ${url}`).groups };
  return { ...operation, params, successStatus: Number(successStatus) };
}

export function assertKnownRoute(route) {
  if (!operations.some((operation) => operation.route === route)) {
    throw new Error(`openapi.yaml has no route "${route}"`);
  }
}

export function assertValidRequest({ route, uri }, body) {
  const violation = findViolation(`${uri}/requestBody`, body);
  if (violation) throw new Error(`The request to ${route} breaks openapi.yaml: ${violation}`);
}

export function assertValidResponse({ route, uri, responses, successStatus }, body) {
  const { $ref } = responses[successStatus];
  const responseUri = $ref
    ? ajv.opts.uriResolver.resolve(uri, $ref)
    : `${uri}/responses/${successStatus}`;
  const violation = findViolation(responseUri, body);
  if (violation) throw new Error(`The response of ${route} breaks openapi.yaml: ${violation}`);
}
