import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parse as parseYaml } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/contractValidator.js';

const documentsByPath = new Map();

function readDocument(filePath) {
  if (!documentsByPath.has(filePath)) {
    documentsByPath.set(filePath, parseYaml(readFileSync(filePath, 'utf8')));
  }
  return documentsByPath.get(filePath);
}

function resolveReferences(node, filePath) {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map((item) => resolveReferences(item, filePath));
  if (!node.$ref) {
    const entries = Object.entries(node).map(([key, value]) => [
      key,
      resolveReferences(value, filePath),
    ]);
    return Object.fromEntries(entries);
  }
  const [relativePath, pointer] = node.$ref.split('#/');
  const targetPath = relativePath ? resolve(dirname(filePath), relativePath) : filePath;
  const target = pointer
    .split('/')
    .reduce((parent, key) => parent[key.replaceAll('~1', '/')], readDocument(targetPath));
  return resolveReferences(target, targetPath);
}

function loadOperations() {
  const { paths } = resolveReferences(readDocument(OPENAPI_PATH), OPENAPI_PATH);
  return Object.entries(paths).flatMap(
    ([path, { parameters: sharedParameters = [], ...methods }]) =>
      Object.entries(methods).map(([method, { operationId, parameters = [], requestBody }]) => ({
        operationId,
        method,
        path,
        parameters: [...sharedParameters, ...parameters],
        bodySchema: requestBody?.content['application/json']?.schema,
      })),
  );
}

/** Every operation of openapi.yaml, as `{ operationId, method, path, parameters, bodySchema }`. */
export const OPERATIONS = loadOperations();

/** Sends `request` to `operation` through the supertest agent `client`. */
export function sendRequest(client, { method, path }, { id, query = {}, body, file }) {
  const pendingRequest = client[method](
    path.replace('{id}', encodeURIComponent(String(id).toWellFormed())),
  );
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  pendingRequest.query(new URLSearchParams(queryEntries).toString());
  if (file) return pendingRequest.type('application/octet-stream').send(file);
  return body === undefined
    ? pendingRequest
    : pendingRequest.type('json').send(JSON.stringify(body));
}
