import {config} from './config.js';

/** Calls one of the fake's own endpoints for the document's project. */
export async function requestJson(endpoint, parameters = {}, options = {}) {
  const query = new URLSearchParams(parameters);
  const response = await fetch(
    `/api/fake/${config.projectName}/${endpoint}?${query}`,
    options,
  );
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}
