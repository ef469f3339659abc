import { levelSchema } from '@lectern/domain';
import type { Filters } from '@lectern/offline/catalogue';

/** A parameter that is undefined is taken out of the address. */
export type FilterParams = {
  q: string | undefined;
  level: string | undefined;
  area: string[] | undefined;
  sort: string | undefined;
};

function textsIn(value: unknown): string[] {
  return [value].flat().filter((text): text is string => typeof text === 'string' && text !== '');
}

/** Anyone can edit a link, so a value that means nothing is ignored. */
export function filtersIn(params: Partial<Record<keyof FilterParams, unknown>> = {}): Filters {
  return {
    query: textsIn(params.q)[0] ?? '',
    level: levelSchema.safeParse(params.level).data ?? null,
    areas: [...new Set(textsIn(params.area))],
    sort: params.sort === 'title' ? 'title' : 'match',
  };
}

export function paramsOf({ query, level, areas, sort }: Filters): FilterParams {
  return {
    // Half an emoji, left by the field's length limit, cannot go into an address.
    q: query.replace(/[\ud800-\udbff]$/, '') || undefined,
    level: level ?? undefined,
    area: areas.length > 0 ? [...areas] : undefined,
    sort: sort === 'title' ? sort : undefined,
  };
}

/** `?q=law&area=Health`, or nothing for the plain catalogue. */
export function queryStringOf(filters: Filters): string {
  const pairs = Object.entries(paramsOf(filters)).flatMap(([name, value]) =>
    textsIn(value).map((text) => `${name}=${encodeURIComponent(text)}`),
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
