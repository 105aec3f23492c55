export const LINK_PREFIX = 'senda://';
export const TODAY_LINK = `${LINK_PREFIX}today`;
export const LIBRARY_LINK = `${LINK_PREFIX}library`;

export function getRunLink(runId: string): string {
  return `${LINK_PREFIX}runs/${runId}`;
}
